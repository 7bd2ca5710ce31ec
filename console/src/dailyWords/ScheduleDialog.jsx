import {
  Autocomplete,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  TextField,
} from '@mui/material';
import { debounce, identity } from 'lodash-es';
import { useMemo, useState } from 'react';
import { useGetList } from 'react-admin';

import { useEditorAction } from '../api/useEditorAction';

const SEARCH_DELAY_MS = 250;
const SUGGESTION_PAGE = { page: 1, perPage: 20 };

const ScheduleDialog = ({ schedule, initialDate, firstDate, onClose }) => {
  const [date, setDate] = useState(initialDate);
  const [entry, setEntry] = useState(null);
  const [searchText, setSearchText] = useState('');
  const scheduleSearch = useMemo(() => debounce(setSearchText, SEARCH_DELAY_MS), []);
  const { data, error, isFetching } = useGetList('items', {
    filter: { kind: 'word', status: 'published', q: searchText },
    pagination: SUGGESTION_PAGE,
  });
  const { mutate, isPending } = useEditorAction('daily-words', 'Word of the Day set.', 'PUT');
  const replacedWord = schedule.find((day) => day.date === date)?.word;

  const handleSave = () =>
    mutate(
      { date, wordId: entry.itemId, replacedWordId: replacedWord?.id ?? '' },
      { onSuccess: onClose },
    );

  return (
    <Dialog open onClose={onClose} fullWidth maxWidth="xs">
      <DialogTitle>Choose a word</DialogTitle>
      <DialogContent sx={{ display: 'grid', gap: 1.5 }}>
        <TextField
          label="Date"
          type="date"
          value={date}
          onChange={({ target }) => setDate(target.value)}
          helperText={replacedWord && `Replaces “${replacedWord.headword}”`}
          slotProps={{ htmlInput: { min: firstDate }, inputLabel: { shrink: true } }}
        />
        <Autocomplete
          value={entry}
          options={data ?? []}
          loading={isFetching}
          noOptionsText={error?.message ?? 'No published entry matches'}
          filterOptions={identity}
          getOptionLabel={({ title, category, subtitle }) => `${title} (${category}) ${subtitle}`}
          isOptionEqualToValue={(option, value) => option.id === value.id}
          onChange={(_, value) => setEntry(value)}
          onInputChange={(_, text, reason) => reason === 'input' && scheduleSearch(text)}
          renderInput={(inputProps) => (
            <TextField {...inputProps} label="Dictionary entry" autoFocus />
          )}
        />
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>Cancel</Button>
        <Button
          variant="contained"
          disabled={!date || !entry}
          loading={isPending}
          onClick={handleSave}
        >
          Save
        </Button>
      </DialogActions>
    </Dialog>
  );
};

export default ScheduleDialog;
