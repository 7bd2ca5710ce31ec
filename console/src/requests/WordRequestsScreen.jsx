import { Typography } from '@mui/material';
import { DataTable } from 'react-admin';

import { formatInstant } from '../ui/format';
import Page from '../ui/Page';
import PagedList from '../ui/PagedList';
import Tag from '../ui/Tag';
import RequestActions from './RequestActions';

const STATUS_TABS = {
  name: 'status',
  labels: { pending: 'Pending', added: 'Added', rejected: 'Rejected' },
};

const renderNotes = ({ notes }) =>
  notes.map((note, index) => (
    <Typography key={index} variant="body2" sx={{ overflowWrap: 'anywhere' }}>
      {note}
    </Typography>
  ));

const WordRequestsScreen = () => (
  <Page
    title="Word requests"
    description="Words that learners could not find, most requested by signed-in learners first."
  >
    <PagedList
      resource="word-requests"
      tabs={STATUS_TABS}
      searchLabel="Search"
      empty={{
        title: 'No requests are waiting',
        hint: 'A word appears here when a learner asks for it.',
      }}
    >
      <DataTable resource="word-requests" bulkActionButtons={false} rowClick={false}>
        <DataTable.Col label="Word" width="20%" render={({ word }) => <strong>{word}</strong>} />
        <DataTable.Col
          label="Requests"
          render={({ requestCount }) => <Tag label={requestCount} />}
        />
        <DataTable.Col label="Learners’ notes" width="28%" render={renderNotes} />
        <DataTable.Col
          label="Last requested"
          render={(row) => formatInstant(row.lastRequestedAt)}
        />
        <DataTable.Col
          label="Actions"
          align="right"
          render={(row) => <RequestActions request={row} />}
        />
      </DataTable>
    </PagedList>
  </Page>
);

export default WordRequestsScreen;
