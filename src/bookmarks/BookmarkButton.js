import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import IconButton from '../ui/IconButton';
import { selectIsBookmarked, toggleBookmark } from './bookmarksSlice';

const BookmarkButton = ({ targetType, targetId }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isBookmarked = useSelector((state) => selectIsBookmarked(state, { targetType, targetId }));

  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? 'accent' : 'text'}
      label={t(isBookmarked ? 'common.removeBookmark' : 'common.addBookmark')}
      onPress={() => dispatch(toggleBookmark({ targetType, targetId }))}
    />
  );
};

export default BookmarkButton;
