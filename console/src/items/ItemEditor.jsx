import { Alert, Button, Stack } from '@mui/material';
import { useMemo, useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { ProblemsContext } from '../inputs/problems';
import { useIsUploading } from '../inputs/uploads';
import { ITEM_KINDS } from '../kinds';
import { formatInstant } from '../ui/format';
import Page from '../ui/Page';
import ActionBar from './ActionBar';
import ChangeList from './ChangeList';
import FailureAlert from './FailureAlert';
import PreviewDialog from './PreviewDialog';
import PublicationHistory from './PublicationHistory';
import StatusTags from './StatusTags';
import UnsavedChangesGuard from './UnsavedChangesGuard';
import { useItemEditor } from './useItemEditor';

const NO_PROBLEMS = [];

// A browser reports a half-typed date or number as empty, which would be saved as no value.
const findIncompleteInput = (container) =>
  [...container.querySelectorAll('input')].find(({ validity }) => validity.badInput);

const ItemEditor = ({ initialItem }) => {
  const editor = useItemEditor(initialItem);
  const { form, item, error, isDirty, runAction, pendingActionName } = editor;
  const isUploading = useIsUploading();
  const [previewBody, setPreviewBody] = useState(null);
  const fieldsRef = useRef();
  // The inputs subscribe to their own values, so a keystroke need not render all of them.
  const fields = useMemo(() => {
    const { Form } = ITEM_KINDS[item.kind];
    return <Form wasPublished={Boolean(item.wasPublished)} />;
  }, [item.kind, item.wasPublished]);

  const submitForm = (name) => {
    const incompleteInput = findIncompleteInput(fieldsRef.current);
    if (incompleteInput) incompleteInput.reportValidity();
    else runAction({ name, body: form.getValues() });
  };

  const retryAction = () => {
    const { failedAction } = editor;
    if (failedAction.body) submitForm(failedAction.name);
    else runAction(failedAction);
  };

  return (
    <FormProvider {...form}>
      <Page
        title={item.id ? item.title || 'Untitled' : `New ${ITEM_KINDS[item.kind].noun}`}
        description={
          item.updatedAt &&
          `Last edited by ${item.editorEmail ?? 'a deleted account'} on ${formatInstant(item.updatedAt)}`
        }
        actions={<StatusTags item={item} />}
      >
        {editor.isRestored && (
          <Alert severity="info" action={<Button onClick={editor.dropBackup}>Drop them</Button>}>
            Your unsaved changes from earlier are restored below.
          </Alert>
        )}
        {error && (
          <div inert={isUploading}>
            <FailureAlert
              error={error}
              onReload={() => runAction({ name: 'reload' })}
              onRetry={retryAction}
            />
          </div>
        )}
        <Stack direction={{ lg: 'row' }} alignItems={{ lg: 'flex-start' }} gap={2}>
          {/* A success resets the form, which would drop anything typed during the request. */}
          <Stack
            ref={fieldsRef}
            gap={2}
            inert={Boolean(pendingActionName)}
            sx={{ flex: 1, minWidth: 0 }}
          >
            <ProblemsContext value={error?.body?.problems ?? NO_PROBLEMS}>{fields}</ProblemsContext>
          </Stack>
          <Stack gap={2} sx={{ width: { lg: 290 } }}>
            {item.publishedBody && (
              <ChangeList publishedBody={item.publishedBody} body={editor.body} />
            )}
            <PublicationHistory
              item={item}
              isDisabled={isDirty || isUploading || Boolean(pendingActionName)}
              onRevert={(publicationId) => runAction({ name: 'revert', publicationId })}
            />
          </Stack>
        </Stack>
        <ActionBar
          item={item}
          isDirty={isDirty}
          isUploading={isUploading}
          pendingActionName={pendingActionName}
          onAction={(name) => runAction({ name })}
          onSubmit={submitForm}
          onPreview={() => setPreviewBody(form.getValues())}
        />
      </Page>
      {previewBody && (
        <PreviewDialog kind={item.kind} body={previewBody} onClose={() => setPreviewBody(null)} />
      )}
      <UnsavedChangesGuard isDirty={isDirty || isUploading} onLeave={editor.closeEdit} />
    </FormProvider>
  );
};

export default ItemEditor;
