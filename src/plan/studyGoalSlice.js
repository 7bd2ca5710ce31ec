import { countDaysBetween, EPOCH_TIMESTAMP } from '../../utils/dhakaTime';
import { selectStudyDate } from '../progress/progressSelectors';
import { defineSyncedSlice } from '../sync/defineSyncedSlice';
import { mergeFields, updateFieldsReducer } from '../sync/fieldMerge';

export const SCHOOL_EXAMS = ['ssc', 'hsc'];
export const EXAM_PURPOSES = [...SCHOOL_EXAMS, 'job'];

/** `purpose` is one of EXAM_PURPOSES, `work`, `speaking` or null. `examDate` is a Dhaka date or null. */
export const studyGoalSlice = defineSyncedSlice({
  name: 'studyGoal',
  isSingleRecord: true,
  initialState: {
    purpose: null,
    examDate: null,
    areLettersHard: false,
    hasTakenPlacement: false,
    isOfferDismissed: false,
    updatedAt: EPOCH_TIMESTAMP,
    changedMsByField: {},
  },
  merge: mergeFields,
  reducers: { updateStudyGoal: updateFieldsReducer },
});

export const selectStudyGoal = (state) => state.studyGoal;

/** Returns the days until the exam, 0 on its day, or null if there is no exam to come. */
export const selectDaysUntilExam = (state) => {
  const { purpose, examDate } = state.studyGoal;
  if (!EXAM_PURPOSES.includes(purpose) || !examDate) return null;
  const dayCount = countDaysBetween(selectStudyDate(state), examDate);
  return dayCount >= 0 ? dayCount : null;
};

export const { updateStudyGoal } = studyGoalSlice.actions;
