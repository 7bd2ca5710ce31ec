import { Link } from '@mui/material';
import { upperFirst } from 'lodash-es';
import { DataTable } from 'react-admin';
import { Link as RouterLink } from 'react-router-dom';

import { formatInstant } from '../ui/format';
import { buildItemPath } from './buildItemPath';
import { ITEM_KINDS } from '../kinds';
import StatusTags from './StatusTags';

const buildRowPath = ({ kind, itemId }) => buildItemPath(kind, { id: itemId });

const renderTitle = (row) => (
  <Link
    component={RouterLink}
    to={buildRowPath(row)}
    onClick={(event) => event.stopPropagation()}
    underline="hover"
    fontWeight={700}
  >
    {row.title || 'Untitled'}
  </Link>
);

/** Without `kind`, the table mixes every kind. */
const ItemTable = ({ kind }) => (
  <DataTable
    resource="items"
    bulkActionButtons={false}
    rowClick={(_id, _resource, row) => buildRowPath(row)}
  >
    <DataTable.Col label="English" render={renderTitle} width="24%" />
    <DataTable.Col label="Bangla" render={(row) => row.subtitle} />
    <DataTable.Col
      label={kind ? ITEM_KINDS[kind].categoryLabel : 'Type'}
      render={(row) => (kind ? row.category : upperFirst(ITEM_KINDS[row.kind].noun))}
    />
    <DataTable.Col label="Status" render={(row) => <StatusTags item={row} />} />
    {ITEM_KINDS[kind]?.extraColumns?.map(({ label, Cell, align }) => (
      <DataTable.Col
        key={label}
        label={label}
        align={align}
        render={(row) => <Cell itemId={row.itemId} />}
      />
    ))}
    <DataTable.Col label="Last edited" render={(row) => formatInstant(row.updatedAt) || '—'} />
  </DataTable>
);

export default ItemTable;
