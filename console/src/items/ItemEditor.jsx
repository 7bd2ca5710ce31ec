import { Box, Stack } from '@mui/material';
import { useMemo, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { ProblemsContext } from '../inputs/problems';
import { formatInstant } from '../ui/format';
import Page from '../ui/Page';
import ActionBar from './ActionBar';
import FailureAlert from './FailureAlert';
import { isSameBody } from './isSameBody';
import { ITEM_KINDS } from '../kinds';
import PreviewDialog from './PreviewDialog';
import PublicationHistory from './PublicationHistory';
import StatusTags from './StatusTags';
import UnsavedChangesGuard from './UnsavedChangesGuard';
import { useBodyForm } from './useBodyForm';
import { useItemActions } from './useItemActions';

const NO_PROBLEMS = [];

const ItemEditor = ({ initialItem }) => {
  const { form, replaceBody } = useBodyForm(initialItem.body);
  const { item, error, runAction, pendingActionName } = useItemActions(initialItem, replaceBody);
  const [previewBody, setPreviewBody] = useState(null);
  // The inputs subscribe to their own values, so a keystroke need not render all of them.
  const fields = useMemo(() => {
    const { Form } = ITEM_KINDS[item.kind];
    return <Form wasPublished={Boolean(item.wasPublished)} />;
  }, [item.kind, item.wasPublished]);
  const isDirty = !isSameBody(useWatch({ control: form.control }), item.body);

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
        {error && <FailureAlert error={error} onReload={() => runAction({ name: 'reload' })} />}
        <Stack direction={{ lg: 'row' }} alignItems={{ lg: 'flex-start' }} gap={2}>
          {/* A success resets the form, which would drop anything typed during the request. */}
          <Stack gap={2} inert={Boolean(pendingActionName)} sx={{ flex: 1, minWidth: 0 }}>
            <ProblemsContext value={error?.body?.problems ?? NO_PROBLEMS}>{fields}</ProblemsContext>
          </Stack>
          <Box sx={{ width: { lg: 290 } }}>
            <PublicationHistory
              item={item}
              isDisabled={isDirty || Boolean(pendingActionName)}
              onRevert={(publicationId) => runAction({ name: 'revert', publicationId })}
            />
          </Box>
        </Stack>
        <ActionBar
          item={item}
          isDirty={isDirty}
          pendingActionName={pendingActionName}
          onAction={(name) => runAction({ name })}
          onSubmit={(name) => runAction({ name, body: form.getValues() })}
          onPreview={() => setPreviewBody(form.getValues())}
        />
      </Page>
      {previewBody && (
        <PreviewDialog kind={item.kind} body={previewBody} onClose={() => setPreviewBody(null)} />
      )}
      <UnsavedChangesGuard isDirty={isDirty} />
    </FormProvider>
  );
};

export default ItemEditor;
