import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useLocale } from '../../../src/i18n/useLocale';
import { reviseAnswer } from '../../../src/player/quizThunks';
import { selectQuiz, updateQuiz } from '../../../src/player/quizzesSlice';
import { useQuizKind } from '../../../src/player/useQuizKind';
import Column from '../../../src/ui/Column';
import Notice from '../../../src/ui/Notice';
import Row from '../../../src/ui/Row';
import Screen from '../../../src/ui/Screen';
import { MINUTE_MS } from '../../../utils/dhakaTime';
import ExitGuard from '../../lesson/ExitGuard';
import { useFinishQuiz } from '../../lesson/useFinishQuiz';
import DoubleTapOverlay from '../../../src/ui/DoubleTapOverlay';
import ExamClock from '../navigator/ExamClock';
import ExamHeader from '../navigator/ExamHeader';
import HandInDialog from '../navigator/HandInDialog';
import QuestionButton from '../navigator/QuestionButton';
import QuestionListSheet from '../navigator/QuestionListSheet';
import QuestionStrip from '../navigator/QuestionStrip';
import { useQuestionNavigator } from '../navigator/useQuestionNavigator';
import JobMockQuestion from './JobMockQuestion';

const JobMock = ({ quiz, onFinish }) => {
  const { t, formatDuration, formatNumber } = useLocale();
  const dispatch = useDispatch();
  const { id: quizId, position, queue, answers } = quiz;
  const navigator = useQuestionNavigator({
    questionIndex: position,
    questionCount: queue.length,
    onSelect: (index) => dispatch(updateQuiz({ quizId, position: index })),
  });
  const isAnswered = (index) => Boolean(answers[index]?.response);
  const skippedCount = [...queue.keys()].filter((index) => !isAnswered(index)).length;

  const questionButtons = queue.map((_, index) => (
    <QuestionButton
      key={index}
      label={formatNumber(index + 1)}
      status={{ isDone: isAnswered(index) }}
      isSelected={index === position}
      onPress={() => navigator.openQuestion(index)}
    />
  ));
  const skippedNotice = skippedCount > 0 && (
    <Notice message={t('bank.skippedCount', { count: skippedCount })} />
  );
  const clock = (
    <ExamClock
      durationMs={quiz.timeLimitMs}
      savedElapsedMs={quiz.draft.elapsedMs ?? 0}
      warningMs={MINUTE_MS}
      formatTime={formatDuration}
      onSave={(elapsedMs) => dispatch(updateQuiz({ quizId, draft: { elapsedMs } }))}
      onTimeUp={() => onFinish({ isTimeUp: true })}
    />
  );

  return (
    <Column isFilling>
      <ExamHeader
        title={t('player.questionNumber', { number: position + 1, total: queue.length })}
        closeLabel={t('common.close')}
        trailing={clock}
      >
        <QuestionStrip selectedIndex={position} onOpenList={navigator.openList}>
          {questionButtons}
        </QuestionStrip>
      </ExamHeader>
      <JobMockQuestion
        key={position}
        quiz={quiz}
        primaryAction={navigator.primaryAction}
        onChange={(response) => dispatch(reviseAnswer({ quizId, position, response }))}
      />
      {navigator.openModal === 'questions' && (
        <QuestionListSheet onHandIn={navigator.askToHandIn} onClose={navigator.closeModal}>
          <Row isWrapping gap={0}>
            {questionButtons.map((button) => (
              <View key={button.key} style={styles.cell}>
                {button}
              </View>
            ))}
          </Row>
        </QuestionListSheet>
      )}
      {navigator.openModal === 'handIn' && (
        <HandInDialog onConfirm={() => onFinish()} onClose={navigator.openList}>
          {skippedNotice}
        </HandInDialog>
      )}
      <DoubleTapOverlay resetKey={position} />
    </Column>
  );
};

/** Plays a job mock, whose questions can be answered in any order until the hand-in. */
const JobMockScreen = ({ route }) => {
  const { quizId } = route.params;
  const kind = useQuizKind(route.params.kind);
  const handleFinish = useFinishQuiz(kind, quizId);
  const quiz = useSelector((state) => selectQuiz(state, quizId));

  // The quiz is gone while this screen gives way to its result.
  if (!quiz) return <Screen />;
  return (
    <>
      <JobMock quiz={quiz} onFinish={handleFinish} />
      <ExitGuard kind={kind} quizId={quizId} />
    </>
  );
};

const styles = StyleSheet.create({ cell: { width: '16.6%' } });

export default JobMockScreen;
