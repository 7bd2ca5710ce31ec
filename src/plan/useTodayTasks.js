import { useEffect } from 'react';
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux';

import { selectJobMockCount } from '../bank/bankSlices';
import { useChunks } from '../content/contentQueries';
import { UNIT_COUNT } from '../course/courseRules';
import { selectCurrentUnitId } from '../course/courseSelectors';
import { useDependency } from '../dependencies/useDependency';
import { buildExamSourceId } from '../exams/mockExam';
import { selectDueMistakes, selectOpenMistakes } from '../mistakes/mistakesSlice';
import { selectPaperResults } from '../papers/resultSlices';
import { buildGrammarChunkId, GRAMMAR_INDEX_CHUNK_ID } from '../practice/practiceChunks';
import { buildGrammarSourceId } from '../practice/practicePlans';
import { selectAveragePercent, selectPracticeCount } from '../practice/practiceScoresSlice';
import { selectStudyDate } from '../progress/progressSelectors';
import { selectStudyDay } from '../review/cardsSlice';
import { selectDueCardCount } from '../review/reviewSelectors';
import { selectDoneLetterLessonIds } from '../speaking/speakingSlices';
import { chooseTasks } from './chooseTasks';
import { setTasks } from './planSlices';
import { selectActivityCount, selectFinishedWritings, selectNextStepIndex } from './stepProgress';
import { EXAM_PURPOSES, selectDaysUntilExam, selectStudyGoal } from './studyGoalSlice';

const LETTER_LESSON_COUNT = 12;
const NO_TOPICS = [];

const selectNeedsLetters = (state) =>
  state.studyGoal.areLettersHard &&
  selectCurrentUnitId(state) === 1 &&
  selectDoneLetterLessonIds(state).length < LETTER_LESSON_COUNT;

const selectHasTakenMockTest = (state, purpose) =>
  selectPracticeCount(state, buildExamSourceId(purpose)) > 0 ||
  selectPaperResults(state).some(({ pattern }) => pattern.startsWith(purpose)) ||
  (purpose === 'job' && selectJobMockCount(state) > 0);

// Today's own work covers nothing yet, so a plan that is chosen after it, as on a second phone, ticks it off.
const collectFacts = (state, topics) => {
  const { purpose } = selectStudyGoal(state);
  const openMistakes = selectOpenMistakes(state).filter(({ chunkId }) =>
    chunkId.startsWith(buildGrammarChunkId('')),
  );
  return {
    purpose,
    daysUntilExam: selectDaysUntilExam(state),
    dayNumber: selectStudyDay(state),
    dueCardCount: selectDueCardCount(state),
    dueMistakeCount: selectDueMistakes(state).length,
    needsLetters: selectNeedsLetters(state),
    isCourseComplete: selectCurrentUnitId(state) > UNIT_COUNT,
    writtenCategories: selectFinishedWritings(state)
      .filter(({ date }) => date !== selectStudyDate(state))
      .map(({ category }) => category),
    hasTakenMockTest:
      selectHasTakenMockTest(state, purpose) && selectActivityCount(state, 'exam') === 0,
    topics: topics.map(({ id, exams }) => ({
      id,
      exams,
      averagePercent: selectAveragePercent(state, buildGrammarSourceId(id)),
      isPractisedToday: selectActivityCount(state, buildGrammarSourceId(id)) > 0,
      mistakeCount: openMistakes.filter(({ chunkId }) => chunkId === buildGrammarChunkId(id))
        .length,
    })),
  };
};

/** The index is downloaded for an exam goal, and is on the phone of anyone who has practised a topic. */
const useGrammarTopics = () => {
  const content = useDependency('content');
  const isCached = useSelector(() => content.isCached(GRAMMAR_INDEX_CHUNK_ID));
  const { data, isError } = useChunks(isCached ? [GRAMMAR_INDEX_CHUNK_ID] : []);
  return isError ? NO_TOPICS : data;
};

/** Returns today's three tasks as {steps, nextStepIndex}, which is -1 once done, and the grammar `topics`. */
export const useTodayTasks = () => {
  const store = useStore();
  const dispatch = useDispatch();
  const topics = useGrammarTopics();
  const { purpose, examDate, areLettersHard } = useSelector(selectStudyGoal);
  const date = useSelector(selectStudyDate);
  const { key: storedKey, tasks } = useSelector((state) => state.tasks);
  // A restored account's due work arrives with its first sync.
  const hasSynced = useSelector((state) => state.sync.cursor > 0);
  const hasExamTopics = EXAM_PURPOSES.includes(purpose) && topics?.length > 0;
  const key = [date, purpose, examDate, areLettersHard, hasExamTopics, hasSynced].join();

  useEffect(() => {
    if (topics && key !== storedKey)
      dispatch(setTasks({ key, tasks: chooseTasks(collectFacts(store.getState(), topics)) }));
  }, [topics, key, storedKey, store, dispatch]);

  const nextStepIndexes = useSelector(
    (state) => tasks.map((steps) => selectNextStepIndex(state, steps)),
    shallowEqual,
  );
  return {
    topics: topics ?? NO_TOPICS,
    tasks: tasks.map((steps, index) => ({ steps, nextStepIndex: nextStepIndexes[index] })),
  };
};
