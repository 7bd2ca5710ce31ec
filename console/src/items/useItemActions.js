import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useNotify } from 'react-admin';
import { useNavigate } from 'react-router-dom';

import { fetchJson, sendBody } from '../api/client';
import { buildItemPath } from './buildItemPath';

const SUCCESS_MESSAGES = {
  save: 'Draft saved. Learners cannot see it yet.',
  publish: 'Published. Phones receive it at their next refresh.',
  unpublish: 'Unpublished.',
  revert: 'Publication reverted.',
  discard: 'Draft discarded.',
  reload: 'This is the latest version.',
};

/** Resolves to the item after the action, or to null if it no longer exists. */
const sendAction = async (
  { kind, id, revision, wasPublished },
  { name, body, publicationId },
  changeId,
) => {
  const reference = { kind, id, revision, changeId };
  const fetchItem = () => fetchJson('/editor/item', { kind, id });
  if (name === 'reload') return fetchItem();
  const request = name === 'revert' ? { item: reference, publicationId } : { ...reference, body };
  const item = await sendBody(`/editor/item/${name}`, request);
  return name === 'discard' && wasPublished ? fetchItem() : item;
};

/** Holds the item's current revision, and passes `onApplied` the item after each action. */
export const useItemActions = (initialItem, onApplied) => {
  const [item, setItem] = useState(initialItem);
  // The id lasts until an action succeeds, so that the server knows a retry from another editor's change.
  const changeIdRef = useRef(null);
  const navigate = useNavigate();
  const notify = useNotify();

  const handleSuccess = (nextItem, { name }) => {
    changeIdRef.current = null;
    onApplied(nextItem);
    notify(SUCCESS_MESSAGES[name], { type: 'success' });
    if (nextItem && nextItem.id === item.id) {
      setItem(nextItem);
      return;
    }
    const path = nextItem ? buildItemPath(item.kind, { id: nextItem.id }) : `/${item.kind}`;
    navigate(path, { replace: true, state: { isSaved: true } });
  };

  const { mutate, error, isPending, variables } = useMutation({
    mutationFn: (action) => {
      changeIdRef.current ??= crypto.randomUUID();
      return sendAction(item, action, changeIdRef.current);
    },
    onSuccess: handleSuccess,
    onError: () => window.scrollTo({ top: 0 }),
  });
  return {
    item,
    error,
    failedAction: error && variables,
    runAction: mutate,
    pendingActionName: isPending ? variables.name : null,
  };
};
