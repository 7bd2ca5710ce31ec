import { RecordsIterator } from 'react-admin';

import Page from '../ui/Page';
import PagedList from '../ui/PagedList';
import ReportGroup from './ReportGroup';
import TargetTypeFilter from './TargetTypeFilter';

const STATUS_TABS = { name: 'status', labels: { open: 'Open', closed: 'Closed' } };

const ReportsScreen = () => (
  <Page
    title="Reports"
    description="What learners flagged, most reported by signed-in learners first."
  >
    <PagedList
      resource="reports"
      tabs={STATUS_TABS}
      extraFilter={<TargetTypeFilter />}
      empty={{ title: 'No open reports', hint: 'An item appears here when a learner flags it.' }}
    >
      <RecordsIterator render={(group) => <ReportGroup group={group} />} />
    </PagedList>
  </Page>
);

export default ReportsScreen;
