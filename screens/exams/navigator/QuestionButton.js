import { useTranslation } from 'react-i18next';

import NumberButton from '../NumberButton';

/** Returns the words for a status of {isStarted, isDone, isFlagged}. */
export const describeStatus = (t, { isStarted, isDone, isFlagged }) => {
  const unfinishedKey = isStarted ? 'papers.statuses.started' : 'papers.statuses.empty';
  return [
    t(isDone ? 'papers.statuses.done' : unfinishedKey),
    ...(isFlagged ? [t('papers.statuses.flagged')] : []),
  ];
};

const QuestionButton = ({ label, status, isSelected, onPress }) => {
  const { t } = useTranslation();
  return (
    <NumberButton
      {...status}
      text={label}
      aria-label={[t('papers.questionLabel', { label }), ...describeStatus(t, status)].join(', ')}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
};

export default QuestionButton;
