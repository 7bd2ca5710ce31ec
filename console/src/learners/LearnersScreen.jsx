import { DataTable } from 'react-admin';

import { useEditorAction } from '../api/useEditorAction';
import ConfirmButton from '../ui/ConfirmButton';
import { formatDate } from '../ui/format';
import Page from '../ui/Page';
import PagedList from '../ui/PagedList';
import Tag from '../ui/Tag';

const LearnersScreen = () => {
  const { mutate } = useEditorAction('learners/reset-name', 'Name reset.');

  const renderReset = ({ id, displayName }) => (
    <ConfirmButton
      label="Reset name"
      title={`Reset “${displayName}”?`}
      description="The league shows no name for this learner until they choose another. Their progress stays."
      color="error"
      onConfirm={() => mutate({ id, displayName })}
    />
  );

  return (
    <Page
      title="Learner names"
      description="This week’s top 500, in league order. Search to find any other learner."
    >
      <PagedList
        resource="learners"
        searchLabel="Search"
        empty={{
          title: 'No names yet',
          hint: 'A name appears here when its learner earns XP this week.',
        }}
      >
        <DataTable resource="learners" bulkActionButtons={false} rowClick={false}>
          <DataTable.Col
            label="Name"
            render={({ displayName }) => <strong>{displayName}</strong>}
          />
          <DataTable.Col
            label="This week"
            render={({ isInLeague }) => (isInLeague ? <Tag label="In the league" /> : '—')}
          />
          <DataTable.Col
            label="Joined"
            render={({ createdAt }) => formatDate(createdAt, 'd LLL yyyy')}
          />
          <DataTable.Col label="Actions" align="right" render={renderReset} />
        </DataTable>
      </PagedList>
    </Page>
  );
};

export default LearnersScreen;
