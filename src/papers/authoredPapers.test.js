import { readdirSync, readFileSync } from 'node:fs';

import { buildKeyAnswer, buildWrongAnswer } from '../../dev/fakes/paperAnswers';
import { attachInputMode, gradeResponse } from '../exercises/exerciseTypes';
import { GAP_MARKER } from '../exercises/types/fill';
import { listGapExercises } from './gapExercises';
import { calculateScore, markQuestion } from './marking/markQuestion';
import { buildItemId, listAllQuestions } from './paperParts';
import { sumScores } from './scores';
import { SKILLS } from './skills';
import translations from './translations.json';

const PAPER_DIRECTORY = 'content/exam-papers';

const papers = readdirSync(PAPER_DIRECTORY).map((fileName) =>
  JSON.parse(readFileSync(`${PAPER_DIRECTORY}/${fileName}`, 'utf8')),
);

const countKeys = ({ orders, items }) =>
  orders?.length ?? Math.max(...items.map(({ answers }) => answers?.length ?? 1));

test('every skill has a name', () => {
  expect(Object.keys(translations.en.papers.skills)).toEqual(SKILLS);
});

describe.each(papers)('$id', (paper) => {
  const questions = listAllQuestions(paper);

  test('its keys earn 100 marks', () => {
    const scores = paper.questions.map((question) =>
      calculateScore(question, buildKeyAnswer(question)),
    );

    expect(sumScores(scores)).toMatchObject({ marks: 100, maximum: 100 });
  });

  test('the app accepts every listed answer by itself', () => {
    const rejectedAnswers = questions.flatMap((question) =>
      Array.from({ length: countKeys(question) }, (_, keyIndex) =>
        markQuestion(question, { ...buildKeyAnswer(question, keyIndex), selfMarks: {} })
          .filter(({ item, status, note }) => !item.modelEn && (status !== 'correct' || note))
          .map(({ item, response }) => `${buildItemId(paper.id, item)}: ${response}`),
      ).flat(),
    );

    expect(rejectedAnswers).toEqual([]);
  });

  test('wrong answers earn nothing', () => {
    const creditedIds = questions
      .flatMap((question) => markQuestion(question, buildWrongAnswer(question)))
      .filter(({ marks }) => marks > 0)
      .map(({ item }) => item.id);

    expect(creditedIds).toEqual([]);
  });

  test('a blank paper earns nothing', () => {
    expect(sumScores(questions.map((question) => calculateScore(question))).marks).toBe(0);
  });

  test('no prompt is accepted as its own rewriting', () => {
    const creditedIds = questions
      .filter(({ type }) => type === 'sentences')
      .flatMap((question) => {
        const responses = Object.fromEntries(
          question.items.map((item) => [item.id, item.promptEn]),
        );
        return markQuestion(question, { responses, selfMarks: {} });
      })
      .filter(({ marks }) => marks > 0)
      .map(({ item }) => item.id);

    expect(creditedIds).toEqual([]);
  });

  test('each gap can be drilled as one sentence with one gap', () => {
    const brokenExercises = listGapExercises(paper).filter(
      (exercise) =>
        exercise.promptEn.split(GAP_MARKER).length !== 2 ||
        !gradeResponse(attachInputMode(exercise), exercise.answer[0]).isCorrect,
    );

    expect(brokenExercises).toEqual([]);
  });

  test('the app knows its skills', () => {
    expect(SKILLS).toEqual(expect.arrayContaining(questions.map(({ skill }) => skill)));
  });
});
