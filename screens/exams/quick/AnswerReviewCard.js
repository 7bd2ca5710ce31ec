import { useTranslation } from 'react-i18next';

import { EMPTY_GAP_OPTION } from '../../../src/exercises/types/fill';
import ReportButton from '../../../src/reports/ReportButton';
import AppText from '../../../src/ui/AppText';
import Card from '../../../src/ui/Card';
import Icon from '../../../src/ui/Icon';
import Row from '../../../src/ui/Row';

const AnswerLine = ({ isCorrect, text }) => (
  <Row>
    <Icon
      name={isCorrect ? 'checkmark-circle' : 'close-circle'}
      color={isCorrect ? 'success' : 'error'}
    />
    <AppText color={isCorrect ? 'success' : 'error'}>{text}</AppText>
  </Row>
);

/** `answer` is undefined for a question that the time limit cut off. */
const AnswerReviewCard = ({ exercise, answer }) => {
  const { t } = useTranslation();
  const { isCorrect = false, response } = answer ?? {};
  const formatOption = (text) => (text === EMPTY_GAP_OPTION ? t('player.noWord') : text);
  return (
    <Card>
      <AppText variant="caption" color="textSecondary">
        {exercise.promptBn}
      </AppText>
      {Boolean(exercise.promptEn) && <AppText variant="label">{exercise.promptEn}</AppText>}
      <AnswerLine
        isCorrect={isCorrect}
        text={
          response
            ? t('exams.yourAnswer', { response: formatOption(response) })
            : t('exams.unanswered')
        }
      />
      {!isCorrect && (
        <AnswerLine
          isCorrect
          text={t('exams.correctAnswer', { answer: formatOption(exercise.answer[0]) })}
        />
      )}
      <Row isSpread>
        <AppText variant="caption">{exercise.explanationBn}</AppText>
        <ReportButton
          targetType="exercise"
          targetId={exercise.id}
          answerText={(!isCorrect && response) || undefined}
        />
      </Row>
    </Card>
  );
};

export default AnswerReviewCard;
