import { GRAMMAR_INDEX_CHUNK_ID } from '../practice/practiceChunks';
import { selectStudyDate } from '../progress/progressSelectors';
import { enqueueAttempt } from '../progress/progressSlice';
import { activitySlice, recordActivity, tasksSlice } from './planSlices';
import { getActivityId } from './stepProgress';
import { EXAM_PURPOSES, studyGoalSlice } from './studyGoalSlice';
import translations from './translations.json';

export const planFeature = {
  translations,
  slices: [studyGoalSlice, activitySlice, tasksSlice],
  selectRequiredChunkIds: ({ studyGoal }) =>
    EXAM_PURPOSES.includes(studyGoal.purpose) ? [GRAMMAR_INDEX_CHUNK_ID] : [],
  listeners: [
    {
      actionCreator: enqueueAttempt,
      effect: ({ payload: attempt }, { dispatch, getState }) => {
        const date = selectStudyDate(getState());
        dispatch(
          recordActivity({
            date,
            activityId: getActivityId(attempt),
            questionCount: attempt.total,
          }),
        );
      },
    },
    {
      // A goal also arrives by sync, from another phone.
      predicate: (action, state, previousState) =>
        state.studyGoal.purpose !== previousState.studyGoal.purpose,
      effect: (action, { extra: { contentTask } }) => void contentTask.run(),
    },
  ],
};
