import { useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import {
  countPendingItems,
  markQuestion,
  needsSelfMark,
} from '../../../src/papers/marking/markQuestion';
import {
  selectAnswers,
  selectSitting,
  setSelfMark,
  updateSitting,
} from '../../../src/papers/sittingSlices';
import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import Header from '../../../src/ui/Header';
import MessageView from '../../../src/ui/MessageView';
import Notice from '../../../src/ui/Notice';
import Screen from '../../../src/ui/Screen';
import Tag from '../../../src/ui/Tag';
import { sumValues } from '../../../utils/arrays';
import ButtonRow from '../ButtonRow';
import QuestionReview from '../result/QuestionReview';
import UnmarkedDialog from './UnmarkedDialog';

/** After the hand-in: the questions that have answers for the learner to mark, one at a time. */
const MarkingView = ({ sittingId, paper, onFinish }) => {
  const { t } = usePaperLabels();
  const dispatch = useDispatch();
  const { questionIndex, elapsedMs, durationMs } = useSelector((state) =>
    selectSitting(state, sittingId),
  );
  const answers = useSelector((state) => selectAnswers(state, sittingId), shallowEqual);
  const [pendingCount, setPendingCount] = useState(0);
  const [questions] = useState(() =>
    paper.questions.filter((item) => markQuestion(item, answers[item.id]).some(needsSelfMark)),
  );
  const question = questions[questionIndex];
  const openQuestion = (index) => dispatch(updateSitting({ id: sittingId, questionIndex: index }));
  const listPendingCounts = () =>
    questions.map((item) => countPendingItems(item, answers[item.id]));

  const handleFinish = () => {
    const count = sumValues(listPendingCounts());
    if (count > 0) setPendingCount(count);
    else onFinish();
  };

  const handleKeepMarking = () => {
    setPendingCount(0);
    openQuestion(listPendingCounts().findIndex((count) => count > 0));
  };

  const header = (
    <Header title={t(question ? 'papers.markingTitle' : 'papers.handedIn')}>
      {question && (
        <Tag label={t('common.fraction', { value: questionIndex + 1, total: questions.length })} />
      )}
    </Header>
  );

  const footer = (
    <ButtonRow
      secondary={
        questionIndex > 0 && {
          label: t('papers.previous'),
          onPress: () => openQuestion(questionIndex - 1),
        }
      }
      primary={
        questionIndex < questions.length - 1
          ? { label: t('common.next'), onPress: () => openQuestion(questionIndex + 1) }
          : { label: t('papers.seeResult'), tone: 'highlight', onPress: handleFinish }
      }
    />
  );

  return (
    <Screen key={questionIndex} header={header} footer={footer}>
      {questionIndex === 0 && elapsedMs >= durationMs && (
        <Notice icon="timer-outline" message={t('exams.timeUp')} />
      )}
      {question ? (
        <>
          {questionIndex === 0 && <Notice message={t('papers.markingIntroduction')} />}
          <QuestionReview
            paper={paper}
            question={question}
            answer={answers[question.id]}
            isIncluded={needsSelfMark}
            onSelfMark={(key, value) =>
              dispatch(setSelfMark({ sittingId, questionId: question.id, key, value }))
            }
          />
        </>
      ) : (
        <MessageView pose="cheer" title={t('papers.nothingToMark')} />
      )}
      {pendingCount > 0 && (
        <UnmarkedDialog count={pendingCount} onConfirm={onFinish} onCancel={handleKeepMarking} />
      )}
    </Screen>
  );
};

export default MarkingView;
