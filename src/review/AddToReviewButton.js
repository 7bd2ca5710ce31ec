import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../ui/Button';
import { DOUBLE_TAP_MS } from '../ui/DoubleTapGuard';
import IconButton from '../ui/IconButton';
import { useToast } from '../ui/ToastProvider';
import { selectIsInReview, setInReview } from './cardsSlice';

/** Adds a word or a phrase to daily review, or removes it. `source` comes from cardSources.js. */
const AddToReviewButton = ({ source, isIconOnly }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const isInReview = useSelector((state) => selectIsInReview(state, source.cardId));
  const pressedMsRef = useRef(-Infinity);

  const handlePress = () => {
    // The second press of a double tap would undo the first.
    if (Math.abs(Date.now() - pressedMsRef.current) < DOUBLE_TAP_MS) return;
    pressedMsRef.current = Date.now();
    dispatch(setInReview(source, !isInReview));
    showToast(t(isInReview ? 'review.removed' : 'review.added'));
  };

  const props = {
    icon: isInReview ? 'checkmark-circle' : 'add-circle-outline',
    label: t(isInReview ? 'review.remove' : 'review.add'),
    onPress: handlePress,
  };
  return isIconOnly ? (
    <IconButton {...props} color={isInReview ? 'success' : 'primary'} />
  ) : (
    <Button {...props} tone={isInReview ? 'plain' : 'primary'} />
  );
};

export default AddToReviewButton;
