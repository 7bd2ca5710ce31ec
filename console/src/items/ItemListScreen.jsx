import { Add } from '@mui/icons-material';
import { Button } from '@mui/material';
import { Link } from 'react-router-dom';

import Page from '../ui/Page';
import PagedList from '../ui/PagedList';
import { buildItemPath } from './buildItemPath';
import { ITEM_KINDS } from '../kinds';
import ItemTable from './ItemTable';

const STATUS_TABS = {
  name: 'status',
  labels: { '': 'All', published: 'Published', draft: 'Drafts', unpublished: 'Unpublished' },
};

const ItemListScreen = ({ kind }) => {
  const { listTitle, description, noun } = ITEM_KINDS[kind];
  return (
    <Page
      title={listTitle}
      description={description}
      actions={
        <Button component={Link} to={buildItemPath(kind)} variant="contained" startIcon={<Add />}>
          New {noun}
        </Button>
      }
    >
      <PagedList
        resource="items"
        filter={{ kind }}
        tabs={STATUS_TABS}
        searchLabel="Search in English or Bangla"
        empty={{ title: 'Nothing here yet', hint: `Choose “New ${noun}” to write the first one.` }}
      >
        <ItemTable kind={kind} />
      </PagedList>
    </Page>
  );
};

export default ItemListScreen;
