import { useDispatch } from 'react-redux';

import { UNITS_PER_SECTION } from '../../src/course/courseRules';
import { loadCoursePlan } from '../../src/course/loadCoursePlan';
import { useLocale } from '../../src/i18n/useLocale';
import { useStartQuiz } from '../../src/player/useStartQuiz';
import Button from '../../src/ui/Button';
import { useToast } from '../../src/ui/ToastProvider';
import { useExclusiveMutation } from '../../src/ui/useExclusiveMutation';

/** Starts the test that ends the section before `sectionNumber`. A pass opens that section. */
const JumpButton = ({ sectionNumber, label, onStart, ...buttonProps }) => {
  const { t, describeError } = useLocale();
  const dispatch = useDispatch();
  const showToast = useToast();
  const startQuiz = useStartQuiz();
  const { mutate, isPending } = useExclusiveMutation({
    mutationFn: () => dispatch(loadCoursePlan({ unitId: (sectionNumber - 1) * UNITS_PER_SECTION })),
    onSuccess: (plan) => {
      onStart?.();
      startQuiz(plan);
    },
    onError: (error) => showToast(describeError(error)),
  });
  return (
    <Button
      icon="play-forward"
      label={label ?? t('course.jump')}
      isBusy={isPending}
      onPress={() => mutate()}
      {...buttonProps}
    />
  );
};

export default JumpButton;
