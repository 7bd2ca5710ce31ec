import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../src/ui/Button';
import ConfirmationModal from '../../src/ui/ConfirmationModal';
import Header from '../../src/ui/Header';
import ItemList from '../../src/ui/ItemList';
import MessageView from '../../src/ui/MessageView';
import Screen from '../../src/ui/Screen';
import { buildEditorRoute } from '../../src/writing/assignments';
import { deleteDraft, selectDrafts } from '../../src/writing/draftsSlice';
import DraftRow from './DraftRow';

const DraftsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const drafts = useSelector(selectDrafts);
  const [draftToDelete, setDraftToDelete] = useState(null);

  const handleDelete = () => {
    dispatch(deleteDraft({ ...draftToDelete, nowMs: Date.now() }));
    setDraftToDelete(null);
  };

  const renderItem = ({ item: draft }) => (
    <DraftRow
      draft={draft}
      onOpen={() => navigation.navigate(...buildEditorRoute({ draftId: draft.id }))}
      onDelete={() => setDraftToDelete(draft)}
    />
  );

  return (
    <Screen
      isScrollable={drafts.length === 0}
      header={<Header title={t('writing.drafts.title')} />}
      footer={
        <Button
          icon="add"
          label={t('writing.drafts.new')}
          onPress={() => navigation.navigate(...buildEditorRoute())}
        />
      }
    >
      {drafts.length === 0 ? (
        <MessageView
          pose="writing"
          title={t('writing.drafts.emptyTitle')}
          message={t('writing.drafts.emptyMessage')}
        />
      ) : (
        <ItemList data={drafts} renderItem={renderItem} />
      )}
      {draftToDelete && (
        <ConfirmationModal
          title={t('writing.drafts.deleteTitle')}
          message={t('writing.drafts.deleteMessage')}
          confirmLabel={t('writing.drafts.confirmDelete')}
          cancelLabel={t('writing.drafts.keep')}
          onConfirm={handleDelete}
          onCancel={() => setDraftToDelete(null)}
        />
      )}
    </Screen>
  );
};

export default DraftsScreen;
