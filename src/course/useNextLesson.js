import { useDispatch, useSelector } from 'react-redux';

import { useChunk } from '../content/contentQueries';
import { useLocale } from '../i18n/useLocale';
import { useStartQuiz } from '../player/useStartQuiz';
import { useToast } from '../ui/ToastProvider';
import { useExclusiveMutation } from '../ui/useExclusiveMutation';
import { OUTLINE_CHUNK_ID } from './courseChunks';
import { selectCurrentUnitId, selectLessonToContinue } from './courseSelectors';
import { loadCoursePlan } from './loadCoursePlan';

/** The current `unit` of the outline and its next `lesson`, which is undefined where the test is next. */
export const useNextLesson = () => {
  const { describeError } = useLocale();
  const dispatch = useDispatch();
  const showToast = useToast();
  const startQuiz = useStartQuiz();
  const currentUnitId = useSelector(selectCurrentUnitId);
  const { data: outline } = useChunk(OUTLINE_CHUNK_ID);
  const unit = outline?.find(({ id }) => id === currentUnitId);
  const lesson = useSelector((state) => unit && selectLessonToContinue(state, unit));

  const { mutate, isPending } = useExclusiveMutation({
    mutationFn: () => dispatch(loadCoursePlan({ unitId: unit.id, lessonId: lesson?.id })),
    onSuccess: startQuiz,
    onError: (error) => showToast(describeError(error)),
  });

  const isCourseComplete = Boolean(outline?.length) && !unit;
  return { unit, lesson, isCourseComplete, isStarting: isPending, start: () => mutate() };
};
