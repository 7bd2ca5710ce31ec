import { shuffleArray } from '../../utils/arrays';
import { buildExamSourceId } from '../exams/mockExam';
import { PRACTICE_SIZE } from '../practice/practicePlans';
import { buildBankChunkId } from './bankChunks';
import { bankPracticeKind, jobMockKind } from './bankKinds';

const LITERATURE_AREA = 'literature';

/** Returns a topic's exercises: the unseen ones in a random order, then the longest unseen. */
const rankExercises = ({ id, titleEn, titleBn, exercises }, answers) => {
  const getSeenMs = (exercise) =>
    answers[exercise.id] ? Date.parse(answers[exercise.id].updatedAt) : 0;
  return shuffleArray(exercises)
    .sort((first, second) => getSeenMs(first) - getSeenMs(second))
    .map((exercise) => ({
      ...exercise,
      chunkId: buildBankChunkId(id),
      topic: { id, titleEn, titleBn },
    }));
};

/** Takes one question of each topic in turn. A seen question is taken only when no topic has an unseen one. */
const drawExercises = (topics, answers, count) =>
  shuffleArray(topics)
    .flatMap((topic) =>
      rankExercises(topic, answers).map((exercise, rank) => ({
        exercise,
        rank,
        isSeen: exercise.id in answers,
      })),
    )
    .sort((first, second) => first.isSeen - second.isSeen || first.rank - second.rank)
    .slice(0, count)
    .map(({ exercise }) => exercise);

export const buildBankPracticePlan = (topic, answers) => ({
  kind: bankPracticeKind.name,
  sourceId: `bank/${topic.id}`,
  exercises: drawExercises([topic], answers, PRACTICE_SIZE),
});

/** If the bank has fewer questions than `pattern` sets, the time shrinks in proportion. */
export const buildJobMockPlan = (pattern, topics, answers) => {
  const {
    id,
    titleEn,
    titleBn,
    questionCount,
    literatureCount,
    durationSeconds,
    wrongAnswerPenalty,
  } = pattern;
  const isLiterature = ({ area }) => area === LITERATURE_AREA;
  const literatureExercises = drawExercises(topics.filter(isLiterature), answers, literatureCount);
  const languageExercises = drawExercises(
    topics.filter((topic) => !isLiterature(topic)),
    answers,
    questionCount - literatureExercises.length,
  );
  const exercises = shuffleArray([...languageExercises, ...literatureExercises]);
  return {
    kind: jobMockKind.name,
    sourceId: buildExamSourceId(id),
    exercises,
    timeLimitMs: Math.ceil((durationSeconds * exercises.length) / questionCount) * 1000,
    context: { titleEn, titleBn, wrongAnswerPenalty },
  };
};
