import { buildContent } from '../../test/fakes/content';
import { buildCard, LISTED_ENTRIES, TODAY } from '../../test/fakes/reviewContent';
import { attachInputMode, gradeResponse } from '../exercises/exerciseTypes';
import { buildCardExercise } from './cardExercises';
import { buildEntryText, listPackTexts, listUnitTexts } from './cardTexts';
import { pickDistractors } from './distractors';
import { gradeAnswer } from './reviewKinds';

const POOL = LISTED_ENTRIES.map((entry) => buildEntryText(entry));
const findText = (textEn) => POOL.find((text) => text.textEn === textEn);

const buildExercise = (text, stepCount) =>
  attachInputMode(
    buildCardExercise({
      text,
      card: buildCard([0, 2, 13].slice(0, stepCount)),
      pool: POOL,
      day: TODAY,
    }),
  );

test.each([
  [0, { type: 'mcq', promptEn: 'umbrella', answer: ['ছাতা'] }],
  [1, { type: 'listen', promptEn: 'umbrella', answer: ['ছাতা'] }],
  [2, { type: 'recall', promptBn: 'ছাতা', promptEn: '', answer: ['umbrella'] }],
  [3, { type: 'recall', promptEn: 'It is raining. Take an ___.', answer: ['umbrella'] }],
])('a card that has passed %i steps asks the next', (stepCount, expectedExercise) => {
  expect(buildExercise(findText('umbrella'), stepCount)).toMatchObject(expectedExercise);
});

test('a gap takes the form that its sentence uses', () => {
  expect(buildExercise(findText('cow'), 3).answer).toEqual(['cows']);
});

test("a course word's gap comes from its unit", () => {
  const [unit] = buildContent().units;
  const text = listUnitTexts(unit).find(({ textEn }) => textEn === 'mango');

  expect(buildExercise(text, 3).promptEn).toBe('He eats a ___.');
});

test("a meaning's note in English is not shown", () => {
  const entry = { ...LISTED_ENTRIES[0], meaningBn: 'সিঁড়ি (stairs); ধাপ' };

  expect(buildEntryText(entry).meaningBn).toBe('সিঁড়ি');
});

test('a synonym is never a wrong option', () => {
  expect(pickDistractors(findText('shop'), [findText('store'), findText('cow')])).toEqual([
    findText('cow'),
  ]);
});

test('a homophone is never a wrong option', () => {
  expect(pickDistractors(findText('shop'), [{ ...findText('cow'), ipa: 'shop' }])).toEqual([]);
});

test('an adult word is never a wrong option', () => {
  expect(pickDistractors(findText('shop'), [{ ...findText('cow'), textEn: 'beer' }])).toEqual([]);
});

test("wrong options come from the word's own level", () => {
  const hardText = { ...findText('umbrella'), source: { level: 'C1' } };

  expect(pickDistractors(findText('shop'), [hardText, ...POOL.slice(3)])).not.toContain(hardText);
});

test.each([
  [' Shop. ', undefined, { isCorrect: true }],
  ['store', undefined, { retry: { inputMode: 'typing', hint: 'synonym' } }],
  ['stall', undefined, { retry: { inputMode: 'typing', hint: 'letters' } }],
  ['shopp', undefined, { isCorrect: false }],
  ['', undefined, { isCorrect: false }],
  ['store', 'synonym', { retry: { inputMode: 'typing', hint: 'synonym' } }],
  ['shed', 'letters', { retry: { inputMode: 'choice', hint: 'options' } }],
  ['market', 'letters', { isCorrect: false }],
])('typing %j for দোকান with hint=%s gives %j', (response, hint, expectedGrade) => {
  expect(gradeResponse({ ...buildExercise(findText('shop'), 2), hint }, response)).toEqual(
    expectedGrade,
  );
});

test.each([
  [{ isCorrect: true }, 3],
  [{ isCorrect: true, hint: 'synonym' }, 3],
  [{ isCorrect: true, hint: 'requested' }, 2],
  [{ isCorrect: false }, 1],
])('the answer %j has FSRS rating %i', (answer, rating) => {
  expect(gradeAnswer(answer)).toBe(rating);
});

test("a phrase's card has the clip from its pack", () => {
  const [text] = listPackTexts({
    id: 'clinic',
    phrases: [{ id: 'clinic-02', textEn: 'It hurts here.', meaningBn: 'এখানে ব্যথা করছে।' }],
    clips: [{ text: 'It hurts here.', audioUrl: '/audio/hurts.mp3' }],
  });

  expect(buildExercise(text, 0).card.audioUrl).toBe('/audio/hurts.mp3');
});
