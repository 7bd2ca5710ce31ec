import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectSitting, toggleFlag, updateSitting } from '../../../src/papers/sittingSlices';
import { handInSitting } from '../../../src/papers/sittingThunks';
import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import Column from '../../../src/ui/Column';
import ButtonRow from '../ButtonRow';
import QuestionInput from '../inputs/QuestionInput';
import HandInDialog from './HandInDialog';
import QuestionListSheet from './QuestionListSheet';
import QuestionStrip from './QuestionStrip';
import SittingClock from './SittingClock';
import SittingHeader from './SittingHeader';

const AnsweringView = ({ sittingId, paper }) => {
  const { t, getPaperTitle } = usePaperLabels();
  const dispatch = useDispatch();
  const { questions } = paper;
  const questionIndex = useSelector((state) => selectSitting(state, sittingId)?.questionIndex ?? 0);
  const question = questions[questionIndex];
  const isFlagged = useSelector((state) =>
    selectSitting(state, sittingId)?.flaggedIds.includes(question.id),
  );
  const [openModal, setOpenModal] = useState(null);
  const closeModal = () => setOpenModal(null);
  const askToHandIn = () => setOpenModal('handIn');

  const openQuestion = (index) => {
    closeModal();
    dispatch(updateSitting({ id: sittingId, questionIndex: index }));
  };

  const footer = (
    <ButtonRow
      secondary={{
        label: t('papers.flag'),
        icon: isFlagged ? 'bookmark' : 'bookmark-outline',
        tone: isFlagged ? 'orange' : 'plain',
        'aria-selected': isFlagged,
        onPress: () => dispatch(toggleFlag({ sittingId, questionId: question.id })),
      }}
      primary={
        questionIndex === questions.length - 1
          ? { label: t('papers.handIn'), tone: 'highlight', onPress: askToHandIn }
          : { label: t('common.next'), onPress: () => openQuestion(questionIndex + 1) }
      }
    />
  );

  return (
    <Column isFilling>
      <SittingHeader
        title={getPaperTitle(paper)}
        closeLabel={t('papers.pause')}
        trailing={<SittingClock sittingId={sittingId} />}
        navigator={
          <QuestionStrip
            sittingId={sittingId}
            questions={questions}
            selectedIndex={questionIndex}
            onSelect={openQuestion}
            onOpenList={() => setOpenModal('questions')}
          />
        }
      />
      <QuestionInput paper={paper} question={question} footer={footer} />
      {openModal === 'questions' && (
        <QuestionListSheet
          sittingId={sittingId}
          questions={questions}
          onSelect={openQuestion}
          onHandIn={askToHandIn}
          onClose={closeModal}
        />
      )}
      {openModal === 'handIn' && (
        <HandInDialog
          sittingId={sittingId}
          questions={questions}
          onConfirm={() => dispatch(handInSitting(sittingId))}
          onClose={closeModal}
        />
      )}
    </Column>
  );
};

export default AnsweringView;
