import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectDueCardCount } from '../../src/review/reviewSelectors';
import ListRow from '../../src/ui/ListRow';

/** Opens daily review. Renders nothing unless cards are due. */
const ReviewRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dueCount = useSelector(selectDueCardCount);
  return (
    dueCount > 0 && (
      <ListRow
        picture="brain"
        tint="violet"
        title={t('review.title')}
        subtitle={t('review.status.due', { dueCount })}
        onPress={() => navigation.navigate('Review')}
      />
    )
  );
};

export default ReviewRow;
