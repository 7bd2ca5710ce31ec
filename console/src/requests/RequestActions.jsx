import { Button, Stack } from '@mui/material';
import { useListContext } from 'react-admin';
import { Link } from 'react-router-dom';

import { useEditorAction } from '../api/useEditorAction';
import { buildItemPath } from '../items/buildItemPath';
import ConfirmButton from '../ui/ConfirmButton';
import { formatCount } from '../ui/format';
import LinkEntryButton from './LinkEntryButton';

const RequestActions = ({ request: { word, requestCount, draftId, linkedWordId } }) => {
  const { status } = useListContext().filterValues;
  const { mutate, isPending } = useEditorAction('word-requests/reject', 'Request rejected.');

  if (status === 'added') {
    const search = new URLSearchParams({ filter: JSON.stringify({ q: word }) });
    return (
      <Button
        component={Link}
        to={linkedWordId ? buildItemPath('word', { id: linkedWordId }) : `/word?${search}`}
      >
        Find entry
      </Button>
    );
  }
  return (
    <Stack direction="row" justifyContent="flex-end" gap={1} sx={{ whiteSpace: 'nowrap' }}>
      {status === 'pending' && (
        <ConfirmButton
          label="Reject"
          title={`Reject “${word}”?`}
          description={`${formatCount(requestCount, 'learner')} will see that it was not added.`}
          color="error"
          disabled={isPending}
          onConfirm={() => mutate({ word })}
        />
      )}
      <LinkEntryButton word={word} />
      <Button
        component={Link}
        to={buildItemPath('word', draftId ? { id: draftId } : { headword: word })}
        variant="contained"
      >
        {draftId ? 'Open draft' : 'Add word'}
      </Button>
    </Stack>
  );
};

export default RequestActions;
