import { useDispatch, useSelector } from 'react-redux';

import { selectSitting, toggleFlag, updateSitting } from '../../../src/papers/sittingSlices';
import { handInSitting } from '../../../src/papers/sittingThunks';
import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import Column from '../../../src/ui/Column';
import DoubleTapOverlay from '../../../src/ui/DoubleTapOverlay';
import ButtonRow from '../ButtonRow';
import QuestionInput from '../inputs/QuestionInput';
import ExamHeader from '../navigator/ExamHeader';
import HandInDialog from '../navigator/HandInDialog';
import QuestionListSheet from '../navigator/QuestionListSheet';
import QuestionStrip from '../navigator/QuestionStrip';
import { useQuestionNavigator } from '../navigator/useQuestionNavigator';
import { useDebouncedPress } from '../useDebouncedPress';
import HandInNotices from './HandInNotices';
import QuestionRows from './QuestionRows';
import SittingClock from './SittingClock';
import SittingQuestionButton from './SittingQuestionButton';

const AnsweringView = ({ sittingId, paper }) => {
  const { t, getPaperTitle } = usePaperLabels();
  const dispatch = useDispatch();
  const { questions } = paper;
  const questionIndex = useSelector((state) => selectSitting(state, sittingId)?.questionIndex ?? 0);
  const question = questions[questionIndex];
  const isFlagged = useSelector((state) =>
    selectSitting(state, sittingId)?.flaggedIds.includes(question.id),
  );
  const navigator = useQuestionNavigator({
    questionIndex,
    questionCount: questions.length,
    onSelect: (index) => dispatch(updateSitting({ id: sittingId, questionIndex: index })),
  });
  const handleFlag = useDebouncedPress((questionId) =>
    dispatch(toggleFlag({ sittingId, questionId })),
  );

  const footer = (
    <ButtonRow
      secondary={{
        label: t('papers.flag'),
        icon: isFlagged ? 'bookmark' : 'bookmark-outline',
        tone: isFlagged ? 'orange' : 'plain',
        'aria-selected': isFlagged,
        onPress: () => handleFlag(question.id),
      }}
      primary={navigator.primaryAction}
    />
  );

  return (
    <Column isFilling>
      <ExamHeader
        title={getPaperTitle(paper)}
        closeLabel={t('papers.pause')}
        trailing={<SittingClock sittingId={sittingId} />}
      >
        <QuestionStrip selectedIndex={questionIndex} onOpenList={navigator.openList}>
          {questions.map((item, index) => (
            <SittingQuestionButton
              key={item.id}
              sittingId={sittingId}
              question={item}
              isSelected={index === questionIndex}
              onPress={() => navigator.openQuestion(index)}
            />
          ))}
        </QuestionStrip>
      </ExamHeader>
      <QuestionInput paper={paper} question={question} footer={footer} />
      {navigator.openModal === 'questions' && (
        <QuestionListSheet onHandIn={navigator.askToHandIn} onClose={navigator.closeModal}>
          <QuestionRows
            sittingId={sittingId}
            questions={questions}
            onSelect={navigator.openQuestion}
          />
        </QuestionListSheet>
      )}
      {navigator.openModal === 'handIn' && (
        <HandInDialog
          onConfirm={() => dispatch(handInSitting(sittingId))}
          onClose={navigator.closeModal}
        >
          <HandInNotices sittingId={sittingId} questions={questions} />
        </HandInDialog>
      )}
      <DoubleTapOverlay resetKey={questionIndex} />
    </Column>
  );
};

export default AnsweringView;
