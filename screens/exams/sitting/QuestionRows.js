import { getSkillPicture } from '../../../src/papers/skills';
import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import { getRowTint } from '../../../src/ui/colors';
import Icon from '../../../src/ui/Icon';
import ListRow from '../../../src/ui/ListRow';
import Row from '../../../src/ui/Row';
import RowGroup from '../../../src/ui/RowGroup';
import { describeStatus } from '../navigator/QuestionButton';
import { useQuestionStatus } from './useQuestionStatus';

const QuestionRow = ({ sittingId, question, tint, onPress }) => {
  const { t, formatLabel, getSkillName } = usePaperLabels();
  const status = useQuestionStatus(sittingId, question);
  const details = [t('papers.marks', { count: question.marks }), ...describeStatus(t, status)];
  return (
    <ListRow
      isFlat
      picture={getSkillPicture(question.skill)}
      tint={tint}
      title={`${formatLabel(question)}. ${getSkillName(question.skill)}`}
      subtitle={details.join(' · ')}
      trailing={
        <Row gap={2}>
          {status.isFlagged && <Icon name="bookmark" color="accent" />}
          {status.isDone && <Icon name="checkmark-circle" color="success" />}
        </Row>
      }
      onPress={onPress}
    />
  );
};

const QuestionRows = ({ sittingId, questions, onSelect }) => (
  <RowGroup>
    {questions.map((question, index) => (
      <QuestionRow
        key={question.id}
        sittingId={sittingId}
        question={question}
        tint={getRowTint(index)}
        onPress={() => onSelect(index)}
      />
    ))}
  </RowGroup>
);

export default QuestionRows;
