import { MAX_DRILL_SIZE } from '../mistakes/mistakeRules';
import { PRACTICE_SIZE } from '../practice/practicePlans';
import { EXAM_PURPOSES } from './studyGoalSlice';

const WEAK_PERCENT = 80;
const SPEAKING_STEP = { type: 'speaking', count: 5 };
const WRITING_CATEGORIES_BY_EXAM = {
  ssc: ['paragraph', 'dialogue', 'story', 'letter', 'application', 'composition'],
  hsc: ['paragraph', 'story', 'letter', 'application', 'report', 'composition'],
  job: [],
};

const buildTopicStep = ({ id }) => ({ type: 'grammar', id, count: PRACTICE_SIZE });

const listWeakestFirst = (topics) =>
  topics
    .filter(
      ({ averagePercent, mistakeCount }) =>
        (averagePercent ?? 100) < WEAK_PERCENT || mistakeCount > 0,
    )
    .sort(
      (first, second) =>
        (first.averagePercent ?? 100) - (second.averagePercent ?? 100) ||
        second.mistakeCount - first.mistakeCount,
    );

/** A topic that was practised today stays the day's topic, whatever its new score. */
const chooseTopicToRepeat = (topics) =>
  topics.find(({ isPractisedToday }) => isPractisedToday) ?? listWeakestFirst(topics)[0];

/** Returns the exam's question types that were not practised before today, with writing spread among the topics. */
const listUncoveredSteps = ({ purpose, topics, writtenCategories, hasTakenMockTest }) => {
  const spreadEvenly = (steps) =>
    steps.map((step, index) => ({ step, position: (index + 0.5) / steps.length }));
  const topicSteps = topics
    .filter(({ exams }) => exams.includes(purpose))
    .filter(({ averagePercent, isPractisedToday }) => averagePercent === null || isPractisedToday)
    .map(buildTopicStep);
  const writingSteps = WRITING_CATEGORIES_BY_EXAM[purpose]
    .filter((category) => !writtenCategories.includes(category))
    .map((id) => ({ type: 'writing', id, count: 1 }));
  const steps = [...spreadEvenly(topicSteps), ...spreadEvenly(writingSteps)]
    .sort((first, second) => first.position - second.position)
    .map(({ step }) => step);
  return hasTakenMockTest ? steps : [...steps, { type: 'exam', count: 1 }];
};

/** With an exam date, a day takes its share of what is uncovered, so a missed day is made up. */
const chooseExamSteps = (facts) => {
  const { purpose, topics, daysUntilExam, dayNumber } = facts;
  const uncoveredSteps = listUncoveredSteps(facts);
  const repeatedTopic = chooseTopicToRepeat(topics.filter(({ exams }) => exams.includes(purpose)));
  const dailyShare = daysUntilExam > 0 ? uncoveredSteps.length / daysUntilExam : 0;
  const hasSpareDay = dailyShare <= 0.5 && dayNumber % 2 === 0;
  if (repeatedTopic && (uncoveredSteps.length === 0 || hasSpareDay))
    return [buildTopicStep(repeatedTopic)];
  if (uncoveredSteps.length === 0) return [{ type: 'exam', count: 1 }];
  return uncoveredSteps.slice(0, Math.max(1, Math.ceil(dailyShare)));
};

const chooseGoalSteps = (facts) => {
  if (EXAM_PURPOSES.includes(facts.purpose)) return chooseExamSteps(facts);
  const repeatedTopic = chooseTopicToRepeat(facts.topics);
  if (!facts.purpose && repeatedTopic) return [buildTopicStep(repeatedTopic)];
  return [SPEAKING_STEP];
};

const chooseDueSteps = ({ dueCardCount, dueMistakeCount }) => {
  const steps = [
    { type: 'review', count: dueCardCount },
    { type: 'mistakes', count: Math.min(dueMistakeCount, MAX_DRILL_SIZE) },
  ].filter(({ count }) => count > 0);
  return steps.length > 0 ? steps : [{ type: 'newWords', count: 1 }];
};

/**
 * Returns the day's three tasks, each a list of steps {type, id, count}: the next lesson, what is
 * due, and the goal. `facts.topics` are {id, exams, averagePercent, mistakeCount, isPractisedToday}.
 */
export const chooseTasks = (facts) => {
  const courseSteps = [{ type: facts.isCourseComplete ? 'listening' : 'lesson', count: 1 }];
  // A phrasebook pack needs no English reading, so it can come before the first lesson.
  if (facts.needsLetters) return [[{ type: 'letters', count: 1 }], [SPEAKING_STEP], courseSteps];
  return [courseSteps, chooseDueSteps(facts), chooseGoalSteps(facts)];
};
