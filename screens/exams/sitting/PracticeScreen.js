import { useDispatch, useSelector } from 'react-redux';

import { countResponses } from '../../../src/papers/marking/markQuestion';
import { usePracticeSitting } from '../../../src/papers/paperQueries';
import { selectPaperCopy, selectSitting } from '../../../src/papers/sittingSlices';
import { handInSitting } from '../../../src/papers/sittingThunks';
import { SittingContext, useAnswer } from '../../../src/papers/useAnswer';
import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import Column from '../../../src/ui/Column';
import ContentGate from '../../../src/ui/ContentGate';
import Header from '../../../src/ui/Header';
import Screen from '../../../src/ui/Screen';
import ButtonRow from '../ButtonRow';
import QuestionInput from '../inputs/QuestionInput';
import ExamHeader from '../navigator/ExamHeader';
import PracticeFeedback from './PracticeFeedback';

const CheckButton = ({ question, onPress }) => {
  const { t } = usePaperLabels();
  const isStarted = useAnswer(question, (answer) => countResponses(question, answer).count > 0);
  const tone = isStarted ? 'primary' : 'disabled';
  return <ButtonRow primary={{ label: t('player.check'), tone, disabled: !isStarted, onPress }} />;
};

const Practice = ({ sittingId, onNext }) => {
  const { t, getPaperTitle } = usePaperLabels();
  const dispatch = useDispatch();
  const paper = useSelector((state) => selectPaperCopy(state, sittingId));
  const isHandedIn = useSelector((state) => selectSitting(state, sittingId)?.isHandedIn);
  // The sitting is gone while this screen closes.
  if (!paper) return <Screen />;
  if (isHandedIn) return <PracticeFeedback sittingId={sittingId} paper={paper} onNext={onNext} />;

  const [question] = paper.questions;
  return (
    <SittingContext value={sittingId}>
      <Column isFilling>
        <ExamHeader title={getPaperTitle(paper)} closeLabel={t('common.close')} />
        <QuestionInput
          isPractice
          paper={paper}
          question={question}
          footer={
            <CheckButton question={question} onPress={() => dispatch(handInSitting(sittingId))} />
          }
        />
      </Column>
    </SittingContext>
  );
};

/** Practises the first of `params.queue`, a list of {paperId, questionId}, and offers the next. */
const PracticeScreen = ({ navigation, route }) => {
  const [target, ...queue] = route.params.queue;
  const query = usePracticeSitting(target);
  if (query.data?.sittingId)
    return (
      <Practice
        sittingId={query.data.sittingId}
        onNext={queue.length > 0 && (() => navigation.replace('PaperPractice', { queue }))}
      />
    );
  return (
    <Screen header={<Header />}>
      <ContentGate query={query} select={({ sittingId }) => sittingId}>
        {() => null}
      </ContentGate>
    </Screen>
  );
};

export default PracticeScreen;
