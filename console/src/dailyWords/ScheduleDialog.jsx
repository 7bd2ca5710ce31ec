import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  TextField,
} from '@mui/material';
import { useState } from 'react';

import { useEditorAction } from '../api/useEditorAction';
import EntryPicker from '../kinds/word/EntryPicker';

const ScheduleDialog = ({ schedule, initialDate, firstDate, onClose }) => {
  const [date, setDate] = useState(initialDate);
  const [entry, setEntry] = useState(null);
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
        <EntryPicker value={entry} onChange={setEntry} />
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
