import { useSearchParams } from 'react-router-dom';

import { useEditorQuery } from '../api/useEditorQuery';
import QueryState from '../ui/QueryState';
import ItemEditor from './ItemEditor';
import { ITEM_KINDS } from './itemKinds';

// The editor keeps the revision that it opened, so the item is read once per visit.
const READ_ONCE_OPTIONS = { staleTime: Infinity, gcTime: 0 };

const ItemScreen = ({ kind }) => {
  const [searchParams] = useSearchParams();
  const id = searchParams.get('id');
  const query = useEditorQuery(
    'item',
    { kind, id },
    { ...READ_ONCE_OPTIONS, enabled: Boolean(id) },
  );

  if (id) {
    return (
      <QueryState query={query}>{(item) => <ItemEditor key={id} initialItem={item} />}</QueryState>
    );
  }
  const body = { ...ITEM_KINDS[kind].emptyBody, headword: searchParams.get('headword') };
  return <ItemEditor initialItem={{ kind, body, publications: [] }} />;
};

export default ItemScreen;
