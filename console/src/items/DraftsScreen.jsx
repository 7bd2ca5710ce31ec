import Page from '../ui/Page';
import PagedList from '../ui/PagedList';
import ItemTable from './ItemTable';

const DraftsScreen = () => (
  <Page title="Drafts" description="Saved changes that learners cannot see yet.">
    <PagedList
      resource="items"
      filter={{ status: 'draft' }}
      searchLabel="Search in English or Bangla"
      empty={{
        title: 'No drafts',
        hint: 'An item appears here when you save it without publishing.',
      }}
    >
      <ItemTable />
    </PagedList>
  </Page>
);

export default DraftsScreen;
