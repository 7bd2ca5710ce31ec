import { getSkillPicture } from '../../../src/papers/skills';
import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import Button from '../../../src/ui/Button';
import { getRowTint } from '../../../src/ui/colors';
import Icon from '../../../src/ui/Icon';
import IconButton from '../../../src/ui/IconButton';
import ListRow from '../../../src/ui/ListRow';
import Row from '../../../src/ui/Row';
import RowGroup from '../../../src/ui/RowGroup';
import SectionTitle from '../../../src/ui/SectionTitle';
import Sheet from '../../../src/ui/Sheet';
import { getStatusKey, useQuestionStatus } from './useQuestionStatus';

const QuestionRow = ({ sittingId, question, tint, onPress }) => {
  const { t, formatLabel, getSkillName } = usePaperLabels();
  const status = useQuestionStatus(sittingId, question);
  const details = [
    t('papers.marks', { count: question.marks }),
    t(getStatusKey(status)),
    status.isFlagged && t('papers.statuses.flagged'),
  ];
  return (
    <ListRow
      isFlat
      picture={getSkillPicture(question.skill)}
      tint={tint}
      title={`${formatLabel(question)}. ${getSkillName(question.skill)}`}
      subtitle={details.filter(Boolean).join(' · ')}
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

const QuestionListSheet = ({ sittingId, questions, onSelect, onHandIn, onClose }) => {
  const { t } = usePaperLabels();
  return (
    <Sheet onClose={onClose}>
      <SectionTitle title={t('papers.allQuestions')}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </SectionTitle>
      <Button tone="highlight" label={t('papers.handIn')} onPress={onHandIn} />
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
    </Sheet>
  );
};

export default QuestionListSheet;
