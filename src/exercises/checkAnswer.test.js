import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/propertyOptions';
import { checkAnswer } from './checkAnswer';

const buildTyped = (answer, fields) => ({
  type: 'translate',
  options: [],
  answer: [answer],
  ...fields,
});

test.each([
  ['i’m fine', 'I am fine.'],
  ['  I am   fine . ', 'I am fine.'],
  ['My favorite color is gray', 'My favourite colour is grey.'],
  ['We traveled to the center', 'We travelled to the centre.'],
  ["She can't swim", 'She cannot swim.'],
  ["They won't come", 'They will not come.'],
  ['did they not', "didn't they"],
  ["He's eaten rice", 'He has eaten rice.'],
  ['He has gone home', "He's gone home."],
  ['I have ৩ pens', 'I have 3 pens.'],
])('%j is accepted for %j', (response, answer) => {
  expect(checkAnswer(buildTyped(answer), response)).toBe(true);
});

test.each([
  ['its raining', "It's raining."],
  ['It has raining', "It's raining."],
  ['Rina is book', "Rina's book"],
  ['did not they', "didn't they"],
  ['He said, “The sun is a star.”', 'He said the sun is a star.'],
  ['fine am I', 'I am fine.'],
  ['', 'I am fine.'],
])('%j is refused for %j', (response, answer) => {
  expect(checkAnswer(buildTyped(answer), response)).toBe(false);
});

test('a strict exercise refuses a missing capital', () => {
  expect(
    checkAnswer(buildTyped('I am from Khulna.', { isStrict: true }), 'I am from khulna.'),
  ).toBe(false);
});

test('any listed answer is accepted', () => {
  expect(
    checkAnswer({ type: 'mcq', options: ['he', 'she', 'it'], answer: ['he', 'she'] }, 'she'),
  ).toBe(true);
});

test('the whole sentence is accepted for a typed gap', () => {
  expect(
    checkAnswer(
      buildTyped('goes', { type: 'fill', promptEn: 'She ___ (go) to school.' }),
      'she goes to school',
    ),
  ).toBe(true);
});

test('any text is accepted for itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => checkAnswer(buildTyped(text), text)),
    PROPERTY_OPTIONS,
  );
});
