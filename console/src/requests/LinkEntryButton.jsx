import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from '@mui/material';
import { useState } from 'react';

import { useEditorAction } from '../api/useEditorAction';
import EntryPicker from '../kinds/word/EntryPicker';

const LinkEntryButton = ({ word }) => {
  const [isOpen, setIsOpen] = useState(false);
  const [entry, setEntry] = useState(null);
  const { mutate, isPending } = useEditorAction('word-requests/link', 'Request marked as added.');
  const closeDialog = () => setIsOpen(false);

  return (
    <>
      <Button onClick={() => setIsOpen(true)}>Use an entry</Button>
      <Dialog open={isOpen} onClose={closeDialog} fullWidth maxWidth="xs">
        <DialogTitle>Answer “{word}” with an entry</DialogTitle>
        <DialogContent sx={{ display: 'grid', gap: 1.5 }}>
          <DialogContentText>
            For a form or a misspelling of a word that the dictionary has. Learners see their
            request as added, and it opens this entry.
          </DialogContentText>
          <EntryPicker value={entry} onChange={setEntry} />
        </DialogContent>
        <DialogActions>
          <Button onClick={closeDialog}>Cancel</Button>
          <Button
            variant="contained"
            disabled={!entry}
            loading={isPending}
            onClick={() => mutate({ word, wordId: entry.itemId }, { onSuccess: closeDialog })}
          >
            Mark as added
          </Button>
        </DialogActions>
      </Dialog>
    </>
  );
};

export default LinkEntryButton;
