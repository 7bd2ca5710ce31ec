import { QUESTIONS } from '../../../test/fakes/paperContent';
import { suggestMarks } from './markOpenAnswers';
import { calculateScore, isLoss, markQuestion } from './markQuestion';

const score = (question, responses, selfMarks = {}) =>
  calculateScore(question, { responses, selfMarks });

const markItem = (question, itemId, response) =>
  markQuestion(question, { responses: { [itemId]: response }, selfMarks: {} }).find(
    ({ item }) => item.id === itemId,
  );

const buildGap = (answers) => ({
  ...QUESTIONS.gaps,
  textEn: 'He has been {a} at Savar.',
  items: [{ id: 'q2-a', answers }],
});

describe('a gap', () => {
  test.each([
    [' Catches ', 'catches', 'correct'],
    ['color', 'colour', 'correct'],
    ['doesnt', "doesn't", 'correct'],
    ['x', '(nothing)', 'correct'],
    ['has been built', 'built', 'correct'],
    ['Built at Savar.', 'built', 'correct'],
    ['has built', 'built', 'wrong'],
    ['been build', 'built', 'wrong'],
    ['been at', 'built', 'wrong'],
    ['catchs', 'catches', 'wrong'],
    ['happyness', 'happiness', 'wrong'],
    ['teh', 'the', 'wrong'],
    ['  ', '(nothing)', 'unanswered'],
  ])('with "%s" for "%s" is %s', (response, answer, status) => {
    expect(markItem(buildGap([answer]), 'q2-a', response).status).toBe(status);
  });

  test('that is open leaves an unlisted answer to the learner', () => {
    expect(markItem(QUESTIONS.openGaps, 'q3-a', 'deep').status).toBe('pending');
  });

  test("that the learner judges counts among the learner's own marks", () => {
    expect(
      score(QUESTIONS.openGaps, { 'q3-a': 'deep', 'q3-b': 'small' }, { 'q3-a': { marks: 1 } }),
    ).toMatchObject({ appMarks: 1, appMaximum: 1, selfMarks: 1, selfMaximum: 1 });
  });
});

test.each([
  ['q5-a', 'Is it not', 'correct'],
  ['q5-a', "The river is beautiful, isn't it?", 'correct'],
  ['q5-a', 'beautiful, isn’t it?', 'correct'],
  ['q5-a', 'is it', 'wrong'],
  ['q5-b', 'a beutiful fish was caught by karim', 'correct'],
  ['q5-b', 'A beautiful fish wsa caught by Karim.', 'wrong'],
])('sentence %s with "%s" is %s', (itemId, response, status) => {
  expect(markItem(QUESTIONS.sentences, itemId, response).status).toBe(status);
});

test('a table cell may repeat the words that it already has', () => {
  const question = { ...QUESTIONS.table, rows: [['Karim', 'near {a}']] };

  expect(markItem(question, 'q4-a', 'Near Barishal').status).toBe('correct');
});

test.each([
  ['A beautiful fish was caught by Karim?', 'endMark'],
  ['A beautiful fish was caught by Karim. ', undefined],
  ['A beautiful fish was caught by Karim', undefined],
])('the rewriting "%s" is right with note=%s', (response, note) => {
  expect(markItem(QUESTIONS.sentences, 'q5-b', response)).toMatchObject({
    status: 'correct',
    note,
  });
});

describe('matching', () => {
  const BIRDS = ['Birds', 'fly', 'in the sky.'];

  test('accepts the sentences in any order', () => {
    const responses = { 'q6-a': ['Fish', 'swim', 'in water.'], 'q6-b': BIRDS };

    expect(score(QUESTIONS.columns, responses).appMarks).toBe(2);
  });

  test('credits a repeated sentence once', () => {
    expect(score(QUESTIONS.columns, { 'q6-a': BIRDS, 'q6-b': BIRDS }).appMarks).toBe(1);
  });
});

describe('rearranging', () => {
  test.each([
    ['b c a', 3],
    ['a b c', 1],
    ['c a b', 1],
  ])('gives the order %s its marks against the closest key', (order, marks) => {
    expect(score(QUESTIONS.rearrange, { order: order.split(' ') }).appMarks).toBe(marks);
  });

  test('gives nothing for sentences that were never moved', () => {
    expect(score(QUESTIONS.rearrange, {}).appMarks).toBe(0);
  });
});

describe('punctuation', () => {
  const KEY = { 2: 'said,', 4: 'don’t', 5: 'know.”' };

  test.each([
    ['the required changes', KEY, 3],
    ['an optional comma as well', { ...KEY, 0: 'Then,' }, 3],
    ['a right word changed as well', { ...KEY, 1: 'He' }, 2],
    ['a wrong capital', { ...KEY, 2: 'Said,' }, 2],
    ['only a right word changed', { 1: 'He' }, 0],
  ])('with %s', (_, responses, marks) => {
    expect(score(QUESTIONS.punctuation, responses).appMarks).toBe(marks);
  });
});

describe('self-marking', () => {
  test('counts only the best answers of "any one"', () => {
    const selfMarks = { 'q10-a': { marks: 1 }, 'q10-b': { marks: 1.5 } };

    expect(score(QUESTIONS.shortAnswers, { 'q10-a': 'A', 'q10-b': 'B' }, selfMarks)).toMatchObject({
      selfMarks: 1.5,
      selfMaximum: 2,
    });
  });

  test('does not call an answer that was not needed a loss', () => {
    const answer = { responses: { 'q10-b': 'A boat.' }, selfMarks: { 'q10-b': { marks: 2 } } };

    expect(markQuestion(QUESTIONS.shortAnswers, answer).filter(isLoss)).toEqual([]);
  });

  test('credits no more flow-chart boxes than were filled', () => {
    const selfMarks = { 'q9-a': { marks: 1 }, 'q9-b': { marks: 1 } };

    expect(score(QUESTIONS.flowChart, { 'q9-b': 'Rows' }, selfMarks).selfMarks).toBe(1);
  });

  test.each([
    [15, 4, 3, 11],
    [2, 3, 1, 0.5],
    [2, 3, 3, 2],
  ])('of %d marks and %d key points, %d ticks suggest %d', (maximum, count, tickedCount, marks) => {
    expect(suggestMarks({ item: { keyPoints: Array(count) }, maximum }, tickedCount)).toBe(marks);
  });
});
