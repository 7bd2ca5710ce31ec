import { Card, Stack, Tab, Tabs } from '@mui/material';
import { FilterLiveSearch, ListContextProvider, Pagination, useListController } from 'react-admin';

import EmptyState from './EmptyState';
import QueryState from './QueryState';

const PAGE_SIZE = 25;
const NO_MATCH = { title: 'Nothing matches', hint: 'Try another search, filter or tab.' };

/** `tabs` is `{ name, labels }`: a filter's name and the label of each value, the default first. */
const PagedList = ({ resource, filter, tabs, searchLabel, extraFilter, empty, children }) => {
  const defaultTab = tabs && Object.keys(tabs.labels)[0];
  const list = useListController({
    resource,
    filter,
    filterDefaultValues: defaultTab ? { [tabs.name]: defaultTab } : undefined,
    perPage: PAGE_SIZE,
    storeKey: false,
    // QueryState shows the error in place of the rows.
    queryOptions: { onError: () => {} },
  });
  const { filterValues, setFilters } = list;
  const selectedTab = tabs && (filterValues[tabs.name] ?? defaultTab);
  const isFiltered = Object.values(filterValues).some((value) => value && value !== defaultTab);

  return (
    <ListContextProvider value={list}>
      <Stack direction="row" alignItems="center" flexWrap="wrap" columnGap={3}>
        {searchLabel && <FilterLiveSearch label={searchLabel} sx={{ width: 320 }} />}
        {tabs && (
          <Tabs
            variant="scrollable"
            value={selectedTab}
            onChange={(_, value) => setFilters({ ...filterValues, [tabs.name]: value })}
          >
            {Object.entries(tabs.labels).map(([value, label]) => (
              <Tab key={value} value={value} label={label} />
            ))}
          </Tabs>
        )}
        {extraFilter}
      </Stack>
      <Card sx={{ overflowX: 'auto' }}>
        <QueryState query={list}>
          {(rows) => (rows.length ? children : <EmptyState {...(isFiltered ? NO_MATCH : empty)} />)}
        </QueryState>
      </Card>
      {list.total > PAGE_SIZE && <Pagination rowsPerPageOptions={[PAGE_SIZE]} />}
    </ListContextProvider>
  );
};

export default PagedList;
