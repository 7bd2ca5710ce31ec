import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';

import Header from '../../../src/ui/Header';
import Notice from '../../../src/ui/Notice';
import Screen from '../../../src/ui/Screen';
import { selectHasOtherCopy } from '../../../src/writing/draftsSlice';
import { insertPhrase } from '../../../src/writing/editorState';
import { useWritingEditor } from '../../../src/writing/useWritingEditor';
import EditorFooter from './EditorFooter';
import FindingPanel from './FindingPanel';
import HintSheet from './HintSheet';
import PaperCard from './PaperCard';
import SaveStatus from './SaveStatus';

const Editor = ({ initialDraft, assignment, answerId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useWritingEditor({ initialDraft, assignment, answerId });
  const { text, savedDraft, isReviewing } = editor;
  const hasOtherCopy = useSelector(
    (state) => Boolean(savedDraft) && selectHasOtherCopy(state, savedDraft),
  );
  const hasGivenMaterial = Boolean(assignment.task?.sourceEn || assignment.task?.chart);
  const [hintTab, setHintTab] = useState(hasGivenMaterial && !initialDraft ? 'task' : null);
  const cursorIndex = useRef(text.length);
  const finding = isReviewing && editor.findings.find(({ id }) => id === editor.selectedId);

  const openHints = (tab) => {
    Keyboard.dismiss();
    setHintTab(tab);
  };

  const handleInsertPhrase = (phrase) => {
    const nextText = insertPhrase(text, cursorIndex.current, phrase);
    cursorIndex.current += nextText.length - text.length;
    editor.typeText(nextText);
    editor.startEditing();
    setHintTab(null);
  };

  const handleFinish = () =>
    navigation.navigate('WritingReport', { ...editor.finishWriting(), assignment });

  const header = (
    <Header title={t(`writing.editorTitles.${assignment.category ?? 'blank'}`)}>
      {Boolean(savedDraft || text) && <SaveStatus hasUnsavedText={editor.hasUnsavedText} />}
    </Header>
  );

  const hintSheet = hintTab && (
    <HintSheet
      task={assignment.task}
      tab={hintTab}
      onSelectTab={setHintTab}
      onInsertPhrase={handleInsertPhrase}
      onClose={() => setHintTab(null)}
    />
  );

  return (
    <Screen
      isScrollable={false}
      gap={8}
      header={header}
      overlay={hintSheet}
      panel={finding && <FindingPanel editor={editor} finding={finding} />}
      footer={
        <EditorFooter
          editor={editor}
          onOpenHints={() => openHints('questions')}
          onFinish={handleFinish}
        />
      }
    >
      {hasOtherCopy && !isReviewing && (
        <Notice icon="copy" message={t('writing.otherCopyNotice')} />
      )}
      <PaperCard
        editor={editor}
        assignment={assignment}
        hasPanel={Boolean(finding)}
        onOpenTask={() => openHints('task')}
        onMoveCursor={(index) => (cursorIndex.current = index)}
      />
    </Screen>
  );
};

export default Editor;
