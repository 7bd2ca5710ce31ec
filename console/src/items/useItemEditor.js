import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { readEditBackup, removeEditBackup, writeEditBackup } from './editBackups';
import { isSameBody } from './isSameBody';
import { useBodyForm } from './useBodyForm';
import { useItemActions } from './useItemActions';

/** Joins the form, the actions and the backup of one item. A restored edit keeps the revision that it began from. */
export const useItemEditor = (initialItem) => {
  const [backup, setBackup] = useState(() => readEditBackup(initialItem));
  const { form, replaceBody } = useBodyForm(backup?.body ?? initialItem.body);
  const isClosedRef = useRef(false);

  const closeEdit = () => {
    isClosedRef.current = true;
    removeEditBackup(initialItem);
  };

  const handleApplied = (nextItem) => {
    setBackup(null);
    if (nextItem && nextItem.id === initialItem.id) replaceBody(nextItem.body);
    else closeEdit();
  };

  const actions = useItemActions(
    { ...initialItem, revision: backup?.revision ?? initialItem.revision },
    handleApplied,
  );
  const { item } = actions;
  const body = useWatch({ control: form.control });
  const isDirty = !isSameBody(body, item.body);

  useEffect(() => {
    if (isDirty && !isClosedRef.current) writeEditBackup(item, body);
    else removeEditBackup(item);
  }, [body, isDirty, item]);

  const dropBackup = () =>
    item.id ? actions.runAction({ name: 'reload' }) : handleApplied(initialItem);

  return {
    ...actions,
    form,
    body,
    isDirty,
    isRestored: Boolean(backup) && isDirty,
    dropBackup,
    closeEdit,
  };
};
