import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { countPendingItems } from '../../../src/papers/marking/markQuestion';
import { selectAnswer, selectSitting, setSelfMark } from '../../../src/papers/sittingSlices';
import { finishSitting } from '../../../src/papers/sittingThunks';
import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import Header from '../../../src/ui/Header';
import Screen from '../../../src/ui/Screen';
import Tag from '../../../src/ui/Tag';
import ButtonRow from '../ButtonRow';
import QuestionReview from '../result/QuestionReview';
import UnmarkedDialog from './UnmarkedDialog';

/** The marked question. Leaving records its score, unless answers still wait for the learner's marks. */
const PracticeFeedback = ({ sittingId, paper, onNext }) => {
  const { t, getPaperTitle } = usePaperLabels();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [question] = paper.questions;
  const answer = useSelector((state) => selectAnswer(state, sittingId, question.id));
  const xp = useSelector((state) => selectSitting(state, sittingId)?.xp);
  const [pendingExit, setPendingExit] = useState(null);
  const pendingCount = countPendingItems(question, answer);

  const handleUnmount = useEffectEvent(
    () => pendingCount === 0 && dispatch(finishSitting(sittingId)),
  );
  useEffect(() => () => void handleUnmount(), []);

  const finish = (exit) => {
    dispatch(finishSitting(sittingId));
    exit();
  };
  const askToFinish = (exit) => (pendingCount > 0 ? setPendingExit({ exit }) : finish(exit));
  const doneButton = { label: t('papers.finish'), onPress: () => askToFinish(navigation.goBack) };
  const nextButton = { label: t('common.next'), onPress: () => askToFinish(onNext) };

  return (
    <Screen
      header={
        <Header title={getPaperTitle(paper)}>
          {xp > 0 && (
            <Tag label={t('player.earnedXp', { xp })} fill="highlight" color="onHighlight" />
          )}
        </Header>
      }
      footer={
        <ButtonRow secondary={onNext && doneButton} primary={onNext ? nextButton : doneButton} />
      }
    >
      <QuestionReview
        paper={paper}
        question={question}
        answer={answer}
        onSelfMark={(key, value) =>
          dispatch(setSelfMark({ sittingId, questionId: question.id, key, value }))
        }
      />
      {pendingExit && (
        <UnmarkedDialog
          count={pendingCount}
          onConfirm={() => finish(pendingExit.exit)}
          onCancel={() => setPendingExit(null)}
        />
      )}
    </Screen>
  );
};

export default PracticeFeedback;
