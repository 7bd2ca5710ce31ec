import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { buildAssignment } from '../../../src/papers/paperParts';
import { useInitialAnswer, useResponse, useSetResponse } from '../../../src/papers/useAnswer';
import Button from '../../../src/ui/Button';
import Card from '../../../src/ui/Card';
import Column from '../../../src/ui/Column';
import { countWords, MAX_CHECKED_LENGTH } from '../../../src/writing/measures';
import TaskChart from '../../../src/writing/TaskChart';
import PaperCard from '../../writing/editor/PaperCard';
import PassageText from '../PassageText';
import QuestionFrame from './QuestionFrame';

/** The writing editor's page, without its check, hints and model. */
const WritingPage = ({ paper, question, onOpenTask }) => {
  const itemId = question.items[0].id;
  const text = useResponse(question, itemId) ?? '';
  const setResponse = useSetResponse(question);
  const editor = {
    text,
    wordCount: countWords(text),
    openFindings: [],
    typeText: (nextText) => setResponse(itemId, nextText),
  };
  return (
    <Column isFilling style={styles.page}>
      <PaperCard
        editor={editor}
        assignment={buildAssignment(paper, question)}
        maxLength={MAX_CHECKED_LENGTH}
        hasTitle={false}
        onOpenTask={onOpenTask}
      />
    </Column>
  );
};

/** Shows the task, with its given text or chart, and then the page to write on, below that material. */
const WritingInput = (props) => {
  const { t } = useTranslation();
  const { paper, question, isPractice } = props;
  const { textEn, chart, targetWordCount } = question;
  const { responses } = useInitialAnswer(question);
  const [isWriting, setIsWriting] = useState(Object.keys(responses).length > 0);

  const handleOpenTask = () => {
    Keyboard.dismiss();
    setIsWriting(false);
  };

  if (isWriting)
    return (
      <QuestionFrame {...props} isFilling passage={textEn || chart ? question : undefined}>
        <WritingPage paper={paper} question={question} onOpenTask={handleOpenTask} />
      </QuestionFrame>
    );
  return (
    <QuestionFrame
      {...props}
      tip={t('papers.tips.writing', { count: targetWordCount })}
      panel={
        <Button
          tone="highlight"
          icon="create"
          label={t('papers.write')}
          onPress={() => setIsWriting(true)}
        />
      }
    >
      {Boolean(textEn) && (
        <Card color="card">
          <PassageText text={textEn} isTappable={isPractice} />
        </Card>
      )}
      {chart && <TaskChart chart={chart} />}
    </QuestionFrame>
  );
};

const styles = StyleSheet.create({ page: { paddingVertical: 4 } });

export default WritingInput;
