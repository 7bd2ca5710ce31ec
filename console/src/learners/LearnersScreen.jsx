import { DataTable } from 'react-admin';

import { formatDate } from '../ui/format';
import Page from '../ui/Page';
import PagedList from '../ui/PagedList';
import Tag from '../ui/Tag';
import LearnerActions from './LearnerActions';

const renderName = ({ displayName }) =>
  displayName ? <strong>{displayName}</strong> : <em>No name</em>;

const renderStanding = ({ isExcluded, isInLeague }) => {
  if (isExcluded) return <Tag label="Excluded" tone="error" />;
  return isInLeague ? <Tag label="In the League" /> : '—';
};

const LearnersScreen = () => (
  <Page
    title="Learners"
    description="This week’s top 500 in League order, and the excluded. Search with three or more letters to find any other learner."
  >
    <PagedList
      resource="learners"
      searchLabel="Search"
      empty={{
        title: 'No learners this week',
        hint: 'A learner appears here after earning XP this week.',
      }}
    >
      <DataTable resource="learners" bulkActionButtons={false} rowClick={false}>
        <DataTable.Col label="Name" render={renderName} />
        <DataTable.Col
          label="XP this week"
          align="right"
          render={({ weeklyXp }) => weeklyXp.toLocaleString('en-GB')}
        />
        <DataTable.Col label="League" render={renderStanding} />
        <DataTable.Col
          label="Joined"
          render={({ createdAt }) => formatDate(createdAt, 'd LLL yyyy')}
        />
        <DataTable.Col
          label="Actions"
          align="right"
          render={(learner) => <LearnerActions learner={learner} />}
        />
      </DataTable>
    </PagedList>
  </Page>
);

export default LearnersScreen;
