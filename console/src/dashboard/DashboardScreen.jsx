import { EditNoteOutlined, FlagOutlined, InboxOutlined } from '@mui/icons-material';
import { Stack } from '@mui/material';

import { useEditorQuery } from '../api/useEditorQuery';
import Page from '../ui/Page';
import QueryState from '../ui/QueryState';
import ActiveLearnersChart from './ActiveLearnersChart';
import CountCard from './CountCard';

const DashboardScreen = () => (
  <Page title="Dashboard" description="What is waiting for an editor.">
    <QueryState query={useEditorQuery('dashboard')}>
      {({ pendingWordCount, openReportCount, draftCount, activeLearners }) => (
        <>
          <Stack direction="row" flexWrap="wrap" gap={2}>
            <CountCard
              path="/word-requests"
              Icon={InboxOutlined}
              count={pendingWordCount}
              label="Requested words"
            />
            <CountCard
              path="/reports"
              Icon={FlagOutlined}
              count={openReportCount}
              label="Reported items"
            />
            <CountCard path="/drafts" Icon={EditNoteOutlined} count={draftCount} label="Drafts" />
          </Stack>
          <ActiveLearnersChart dailyCounts={activeLearners} />
        </>
      )}
    </QueryState>
  </Page>
);

export default DashboardScreen;
