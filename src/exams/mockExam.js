import { sampleArray, shuffleArray } from '../../utils/arrays';
import { MINUTE_MS } from '../../utils/dhakaTime';
import { attachInputMode } from '../exercises/exerciseTypes';
import { countCorrect } from '../player/quiz';
import { buildGrammarChunkId } from '../practice/practiceChunks';
import { mockExamKind } from './mockExamKind';

export const EXAM_TOPIC_COUNT = 10;

/** Every paper sets its `coreTopicIds`; the other topics of that exam fill the remaining slots at random. */
export const EXAMS = {
  ssc: {
    minuteCount: 25,
    typedPerTopic: 2,
    choicesPerTopic: 1,
    coreTopicIds: [
      'right-form-of-verbs',
      'tag-questions',
      'voice-statements',
      'prefixes-and-suffixes',
      'prepositions',
      'connectors',
    ],
  },
  hsc: {
    minuteCount: 30,
    typedPerTopic: 2,
    choicesPerTopic: 1,
    coreTopicIds: [
      'right-form-of-verbs',
      'narration-questions-and-commands',
      'appropriate-prepositions',
      'special-uses',
      'modifiers',
      'connectors',
      'synonyms-and-antonyms',
    ],
  },
  job: {
    minuteCount: 24,
    typedPerTopic: 0,
    choicesPerTopic: 4,
    coreTopicIds: [
      'synonyms-and-antonyms',
      'idioms-and-phrasal-verbs',
      'one-word-substitution',
      'sentence-correction',
      'appropriate-prepositions',
      'parts-of-speech',
    ],
  },
};

export const countExamQuestions = (examName) =>
  EXAM_TOPIC_COUNT * (EXAMS[examName].typedPerTopic + EXAMS[examName].choicesPerTopic);

export const buildExamSourceId = (examName) => `exam/${examName}`;

export const getExamName = (sourceId) => sourceId.replace('exam/', '');

/** Returns the exam's topics: its core ones, then the others in a random order. */
export const rankExamTopicIds = (examName, topicSummaries) => {
  const topicIds = topicSummaries
    .filter(({ exams }) => exams.includes(examName))
    .map(({ id }) => id);
  const coreIds = EXAMS[examName].coreTopicIds.filter((id) => topicIds.includes(id));
  return [...new Set([...coreIds, ...shuffleArray(topicIds)])];
};

/** An `isShortened` test has time in proportion to its questions. */
export const buildExamPlan = (examName, topics, isShortened) => {
  const { minuteCount, typedPerTopic, choicesPerTopic } = EXAMS[examName];
  const exercises = topics.flatMap(({ id, titleEn, titleBn, exercises: topicExercises }) => {
    const sampleByMode = (mode, count) =>
      sampleArray(
        topicExercises.filter((exercise) => attachInputMode(exercise).inputMode === mode),
        count,
      );
    return [
      ...sampleByMode('choice', choicesPerTopic),
      ...sampleByMode('typing', typedPerTopic),
    ].map((exercise) => ({
      ...exercise,
      chunkId: buildGrammarChunkId(id),
      topic: { id, titleEn, titleBn },
    }));
  });
  const fraction = isShortened ? exercises.length / countExamQuestions(examName) : 1;
  return {
    kind: mockExamKind.name,
    sourceId: buildExamSourceId(examName),
    exercises,
    timeLimitMs: Math.ceil(minuteCount * fraction) * MINUTE_MS,
    context: { isShortened },
  };
};

export const calculateExamScore = ({ exercises, answers }) => ({
  correct: countCorrect(answers),
  total: exercises.length,
});

/** Returns {topic, correct, total} per topic, weakest first. An unanswered question counts as wrong. */
export const calculateTopicScores = ({ exercises, answers }) => {
  const scoresById = new Map();
  exercises.forEach(({ topic }, index) => {
    const { correct = 0, total = 0 } = scoresById.get(topic.id) ?? {};
    scoresById.set(topic.id, {
      topic,
      correct: correct + (answers[index]?.isCorrect ? 1 : 0),
      total: total + 1,
    });
  });
  return [...scoresById.values()].sort(
    (first, second) => first.correct / first.total - second.correct / second.total,
  );
};
