import { useSearchParams } from 'react-router-dom';

import { useEditorQuery } from '../api/useEditorQuery';
import { ChoicesContext } from '../inputs/choices';
import QueryState from '../ui/QueryState';
import ItemEditor from './ItemEditor';
import { ITEM_KINDS } from '../kinds';

// The editor keeps the revision that it opened, so the item is read once per visit.
const READ_ONCE_OPTIONS = { staleTime: Infinity, gcTime: 0 };

const ItemScreen = ({ kind }) => {
  const [searchParams] = useSearchParams();
  const { id, field, ...prefilledFields } = Object.fromEntries(searchParams);
  const itemQuery = useEditorQuery(
    'item',
    { kind, id },
    { ...READ_ONCE_OPTIONS, enabled: Boolean(id) },
  );
  const choicesQuery = useEditorQuery('choices', undefined, { staleTime: Infinity });
  const newItem = {
    kind,
    body: { ...ITEM_KINDS[kind].emptyBody, ...prefilledFields },
    publications: [],
  };

  return (
    <QueryState query={choicesQuery}>
      {(choicesByKind) => (
        <ChoicesContext value={choicesByKind[kind]}>
          <QueryState query={id ? itemQuery : { data: newItem }}>
            {(item) => <ItemEditor key={id} initialItem={item} />}
          </QueryState>
        </ChoicesContext>
      )}
    </QueryState>
  );
};

export default ItemScreen;
