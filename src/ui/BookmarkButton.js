import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { awardAchievedBadges } from '../store/awardAchievedBadges';
import { selectIsBookmarked, toggleBookmark } from '../store/bookmarksSlice';
import IconButton from './IconButton';

const BookmarkButton = ({ targetType, targetId }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isBookmarked = useSelector((state) => selectIsBookmarked(state, { targetType, targetId }));

  const handlePress = () => {
    dispatch(toggleBookmark({ targetType, targetId }));
    dispatch(awardAchievedBadges());
  };

  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? 'accent' : 'text'}
      label={t(isBookmarked ? 'common.removeBookmark' : 'common.addBookmark')}
      onPress={handlePress}
    />
  );
};

export default BookmarkButton;
