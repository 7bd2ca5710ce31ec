import { VisibilityOutlined } from '@mui/icons-material';
import { Button, Card, Typography } from '@mui/material';

import ConfirmButton from '../ui/ConfirmButton';

const ActionBar = ({
  item,
  isDirty,
  isUploading,
  pendingActionName,
  onAction,
  onSubmit,
  onPreview,
}) => {
  const isBusy = Boolean(pendingActionName) || isUploading;
  const isLive = item.isPublished && !item.hasDraft && !isDirty;
  return (
    <Card
      sx={{
        position: 'sticky',
        bottom: 0,
        borderBottomLeftRadius: 0,
        borderBottomRightRadius: 0,
        zIndex: 2,
        display: 'flex',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: 1,
        p: 1.5,
        boxShadow: 3,
      }}
    >
      {item.hasDraft && (
        <ConfirmButton
          label="Discard draft"
          title="Discard this draft?"
          description="Everything that has not been published will be lost."
          color="error"
          disabled={isBusy}
          onConfirm={() => onAction('discard')}
        />
      )}
      {item.isPublished && !item.isPermanent && (
        <ConfirmButton
          label="Unpublish"
          title="Remove this from the app?"
          description="It stays in the console, and you can publish it again."
          color="error"
          disabled={isBusy || isDirty}
          onConfirm={() => onAction('unpublish')}
        />
      )}
      <Typography variant="body2" color="text.secondary" align="right" sx={{ flex: 1, px: 1 }}>
        {isUploading ? 'Waiting for the upload…' : isDirty && 'Unsaved changes'}
      </Typography>
      <Button startIcon={<VisibilityOutlined />} onClick={onPreview}>
        Preview
      </Button>
      <Button
        variant="outlined"
        disabled={isBusy || (Boolean(item.id) && !isDirty)}
        loading={pendingActionName === 'save'}
        onClick={() => onSubmit('save')}
      >
        Save draft
      </Button>
      <Button
        variant="contained"
        disabled={isBusy || isLive}
        loading={pendingActionName === 'publish'}
        onClick={() => onSubmit('publish')}
      >
        Publish
      </Button>
    </Card>
  );
};

export default ActionBar;
