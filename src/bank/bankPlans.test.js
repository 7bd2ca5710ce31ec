import { buildBankPracticePlan, buildJobMockPlan } from './bankPlans';
import { calculateJobMockMarks } from './jobMockMarks';

const PATTERN = { id: 'bcs', questionCount: 6, literatureCount: 2, durationSeconds: 216 };

const buildTopic = (id, area, exerciseCount) => ({
  id,
  area,
  exercises: Array.from({ length: exerciseCount }, (_, index) => ({ id: `${id}-${index}` })),
});

const buildAnswers = (exerciseIds) =>
  Object.fromEntries(
    exerciseIds.map((id, index) => [id, { updatedAt: new Date(1000 * (index + 1)).toISOString() }]),
  );

const listIds = ({ exercises }) => exercises.map(({ id }) => id);
const listTopicIds = ({ exercises }) => exercises.map(({ topic }) => topic.id).sort();

test("a mock has the pattern's share of literature, and the rest spread over the topics", () => {
  const topics = [
    buildTopic('idioms', 'language', 9),
    buildTopic('terms', 'literature', 9),
    buildTopic('voice', 'language', 9),
  ];

  const plan = buildJobMockPlan(PATTERN, topics, {});

  expect(listTopicIds(plan)).toEqual(['idioms', 'idioms', 'terms', 'terms', 'voice', 'voice']);
});

test("a mock takes another topic's unseen questions before any seen one", () => {
  const topics = [buildTopic('idioms', 'language', 2), buildTopic('voice', 'language', 6)];

  const plan = buildJobMockPlan(PATTERN, topics, buildAnswers(['idioms-0', 'idioms-1']));

  expect(listTopicIds(plan)).toEqual(Array(6).fill('voice'));
});

test('a mock of a small bank has time in proportion', () => {
  const plan = buildJobMockPlan(PATTERN, [buildTopic('idioms', 'language', 3)], {});

  expect(plan.timeLimitMs).toBe(108_000);
});

test('practice returns to the questions that were answered longest ago', () => {
  const answers = buildAnswers(['voice-2', 'voice-0']);

  const plan = buildBankPracticePlan(buildTopic('voice', 'language', 3), answers);

  expect(listIds(plan)).toEqual(['voice-1', 'voice-2', 'voice-0']);
});

test('only a wrong answer loses marks', () => {
  const answers = [
    { isCorrect: true, response: 'a' },
    { isCorrect: false, response: 'b' },
    { isCorrect: false, response: '' },
  ];

  const { marks } = calculateJobMockMarks({
    exercises: Array(4),
    answers,
    wrongAnswerPenalty: 0.25,
  });

  expect(marks).toBe(0.75);
});
