import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { buildCourseCardId } from '../../src/review/cardSources';
import { selectStudyDay } from '../../src/review/cardsSlice';
import AppText from '../../src/ui/AppText';

/** Says when the new `words` of a result come back. A replayed lesson's may not be due tomorrow. */
const ReviewNote = ({ words }) => {
  const { t } = useTranslation();
  const isTomorrow = useSelector((state) =>
    words.some(
      (word) => state.cards[buildCourseCardId(word)]?.dueDay === selectStudyDay(state) + 1,
    ),
  );
  return (
    <AppText variant="caption" color="textSecondary">
      {t(isTomorrow ? 'review.tomorrow' : 'review.scheduled')}
    </AppText>
  );
};

export default ReviewNote;
