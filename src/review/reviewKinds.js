import { defineQuizKind } from '../player/defineQuizKind';
import { recordScore } from '../practice/practiceKinds';
import { GRADES } from './cardSchedule';
import { addReview, selectStudyDay } from './cardsSlice';

/** The first letter that follows a right synonym is no help with remembering. */
export const gradeAnswer = ({ isCorrect, hint, note }) => {
  if (!isCorrect) return GRADES.wrong;
  return (hint && hint !== 'synonym') || note === 'spelling' ? GRADES.helped : GRADES.right;
};

const recordReview =
  ({ exercise: { id: cardId, card }, answer }) =>
  (dispatch, getState) =>
    dispatch(
      addReview({
        // An unfinished word practice of release 1.0.0 has exercises without `card`.
        source: { cardId, chunkId: card?.chunkId, level: card?.level },
        day: selectStudyDay(getState()),
        grade: gradeAnswer(answer),
      }),
    );

export const dailyReviewKind = defineQuizKind({
  name: 'review',
  repeatsMissed: true,
  onAnswer: recordReview,
});

export const wordListKind = defineQuizKind({
  ...dailyReviewKind,
  name: 'words',
  onFinish: recordScore,
});
