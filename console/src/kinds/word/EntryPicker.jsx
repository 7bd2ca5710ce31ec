import { Autocomplete, TextField } from '@mui/material';
import { debounce, identity } from 'lodash-es';
import { useMemo, useState } from 'react';
import { useGetList } from 'react-admin';

const SEARCH_DELAY_MS = 250;
const SUGGESTION_PAGE = { page: 1, perPage: 20 };

/** Chooses a published dictionary entry, whose id is the value's `itemId`. */
const EntryPicker = ({ value, onChange }) => {
  const [searchText, setSearchText] = useState('');
  const scheduleSearch = useMemo(() => debounce(setSearchText, SEARCH_DELAY_MS), []);
  const { data, error, isFetching } = useGetList('items', {
    filter: { kind: 'word', status: 'published', q: searchText },
    pagination: SUGGESTION_PAGE,
  });
  return (
    <Autocomplete
      value={value}
      options={data ?? []}
      loading={isFetching}
      noOptionsText={error?.message ?? 'No published entry matches'}
      filterOptions={identity}
      getOptionLabel={({ title, category, subtitle }) => `${title} (${category}) ${subtitle}`}
      isOptionEqualToValue={(option, selected) => option.id === selected.id}
      onChange={(_, entry) => onChange(entry)}
      onInputChange={(_, text, reason) => reason === 'input' && scheduleSearch(text)}
      renderInput={(inputProps) => <TextField {...inputProps} label="Dictionary entry" autoFocus />}
    />
  );
};

export default EntryPicker;
