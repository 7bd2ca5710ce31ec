import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectDueCardCount, selectReviewedCardCount } from '../../src/review/reviewSelectors';
import Icon from '../../src/ui/Icon';
import ListRow from '../../src/ui/ListRow';

/** Opens daily review, and says what is left of it today. */
const ReviewRow = ({ isHiddenUnlessDue, ...rowProps }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dueCount = useSelector(selectDueCardCount);
  const isDone = useSelector(selectReviewedCardCount) > 0 && dueCount === 0;
  if (isHiddenUnlessDue && dueCount === 0) return null;

  const idleStatus = isDone ? 'done' : 'new';
  return (
    <ListRow
      picture="brain"
      tint="violet"
      title={t('review.title')}
      subtitle={t(`review.status.${dueCount > 0 ? 'due' : idleStatus}`, { dueCount })}
      trailing={isDone ? <Icon name="checkmark-circle" size={26} color="success" /> : undefined}
      onPress={() => navigation.navigate('Review')}
      {...rowProps}
    />
  );
};

export default ReviewRow;
