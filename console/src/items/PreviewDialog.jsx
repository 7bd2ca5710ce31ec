import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack } from '@mui/material';

import { ITEM_KINDS } from '../kinds';

const PreviewDialog = ({ kind, body, onClose }) => {
  const { Preview } = ITEM_KINDS[kind];
  return (
    <Dialog open onClose={onClose} fullWidth maxWidth="xs">
      <DialogTitle>Preview</DialogTitle>
      <DialogContent dividers sx={{ bgcolor: 'background.default', p: 2 }}>
        <Stack gap={1.5}>
          <Preview body={body} />
        </Stack>
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>Close</Button>
      </DialogActions>
    </Dialog>
  );
};

export default PreviewDialog;
