import { readGrammarTopics } from '../../dev/fixtures/contentFiles';
import { buildContent } from '../../test/fakes/content';
import { createServices } from '../../test/fakes/createServices';
import { API_URL, connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import { launchPhone } from '../../test/fixturePhone';
import storedRows from '../../test/fixtures/storedState.v1.json';
import { answerQuestion, getTotalXp } from '../../test/runtimeActions';
import { sumValues } from '../../utils/arrays';
import { buildExamPlan } from '../exams/mockExam';
import { applyWrongAnswer } from '../mistakes/mistakeRules';
import { earnPracticeXp } from '../progress/earnXp';
import { createRuntime } from '../runtime/createRuntime';
import { defineQuizKind } from './defineQuizKind';
import { finishQuiz, startQuiz } from './quizThunks';
import { extendQuiz } from './quizzesSlice';

const { exercises: EXERCISES } = buildContent().units[0].lessons[0];

beforeEach(() => connectFixtureBackend());

/** Launches a phone on which one more feature declares `kind`, and starts a quiz of it. */
const startCustomQuiz = async (kind, planFields) => {
  const runtime = await launchPhone();
  const features = [{ quizKinds: [defineQuizKind({ name: 'custom', ...kind })] }];
  const dispatch = (action) =>
    typeof action === 'function'
      ? action(dispatch, runtime.store.getState, { ...runtime, features })
      : runtime.store.dispatch(action);
  const { id } = dispatch(
    startQuiz({ kind: 'custom', sourceId: 'custom', exercises: EXERCISES, ...planFields }),
  );
  return {
    answer: (response) => answerQuestion({ store: { ...runtime.store, dispatch } }, id, response),
    finish: () => dispatch(finishQuiz(id)),
  };
};

test('a declared kind is told of each answer', async () => {
  const onAnswer = jest.fn();
  const { answer } = await startCustomQuiz({ onAnswer });

  answer('Good night');

  expect(onAnswer.mock.lastCall[0]).toMatchObject({
    exercise: { id: 'u01-l1-1' },
    answer: { isCorrect: false },
  });
});

test('a declared kind can choose each next question', async () => {
  const onAnswer = ({ quiz }) =>
    quiz.answers.length === 1 && extendQuiz({ quizId: quiz.id, exerciseIndexes: [6] });
  const onFinish = jest.fn();
  const { answer, finish } = await startCustomQuiz({ onAnswer, onFinish }, { queue: [3] });

  answer();
  answer();
  await finish();

  expect(onFinish.mock.lastCall[0]).toMatchObject({
    quiz: { queue: [3, 6] },
    score: { correct: 2, total: 2 },
  });
});

test('no wrong answer of a 40-question mock test writes more than 20 KB, beside 5,000 mistakes', async () => {
  const mistakes = Array.from({ length: 5000 }, (_, index) =>
    applyWrongAnswer(undefined, { exerciseId: `u10-l1-${index}`, chunkId: 'unit-10', nowMs: 0 }),
  );
  const runtime = await launchPhone({
    mistakes: Object.fromEntries(mistakes.map((mistake) => [mistake.exerciseId, mistake])),
  });
  const topics = readGrammarTopics().filter(({ exams }) => exams.includes('job'));
  const { id, queue } = runtime.store.dispatch(
    startQuiz(buildExamPlan('job', topics.slice(0, 10))),
  );
  await runtime.persistence.flushChanges();
  const writes = [jest.spyOn(runtime.storage, 'multiSet'), jest.spyOn(runtime.storage, 'setItem')];

  const byteCounts = [];
  while (byteCounts.length < queue.length) {
    writes.forEach((write) => write.mockClear());
    answerQuestion(runtime, id, 'a wrong answer of the usual length');
    await runtime.persistence.flushChanges();
    const texts = writes.flatMap((write) => write.mock.calls).flat(3);
    byteCounts.push(sumValues(texts.map((text) => Buffer.byteLength(text))));
  }

  expect(byteCounts).toHaveLength(40);
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(20_000);
});

test('a lesson that release 1.0.0 stored resumes and counts its earlier answer', async () => {
  const runtime = await createRuntime(createServices({ apiUrl: API_URL, storedRows }));
  const { openId } = runtime.store.getState().quizzes;

  for (let position = 1; position < 8; position += 1) answerQuestion(runtime, openId);

  expect(await runtime.store.dispatch(finishQuiz(openId))).toMatchObject({
    correct: 7,
    total: 8,
    xp: 17,
  });
});

test('practice outside the player earns 1 XP for each right answer', async () => {
  const runtime = await launchPhone();

  runtime.store.dispatch(earnPracticeXp({ sourceId: 'speaking/greetings', correct: 3, total: 5 }));

  expect(getTotalXp(runtime)).toBe(3);
});
