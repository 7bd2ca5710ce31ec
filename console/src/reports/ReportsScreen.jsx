import { RecordsIterator } from 'react-admin';

import Page from '../ui/Page';
import PagedList from '../ui/PagedList';
import ReportGroup from './ReportGroup';

const TARGET_TABS = {
  name: 'targetType',
  labels: {
    '': 'All',
    exercise: 'Exercises',
    word: 'Dictionary',
    teacher_reply: 'Teacher replies',
  },
};

const ReportsScreen = () => (
  <Page title="Reports" description="What learners flagged, most reported first.">
    <PagedList
      resource="reports"
      tabs={TARGET_TABS}
      empty={{ title: 'No open reports', hint: 'An item appears here when a learner flags it.' }}
    >
      <RecordsIterator render={(group) => <ReportGroup group={group} />} />
    </PagedList>
  </Page>
);

export default ReportsScreen;
