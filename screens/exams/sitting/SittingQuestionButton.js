import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import QuestionButton from '../navigator/QuestionButton';
import { useQuestionStatus } from './useQuestionStatus';

const SittingQuestionButton = ({ sittingId, question, ...props }) => {
  const { formatLabel } = usePaperLabels();
  const status = useQuestionStatus(sittingId, question);
  return <QuestionButton label={formatLabel(question)} status={status} {...props} />;
};

export default SittingQuestionButton;
