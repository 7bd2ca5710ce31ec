import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/propertyOptions';
import { attachInputMode, convertToRecall, describeFeedback, gradeResponse } from './exerciseTypes';

const grade = (exercise, response) => gradeResponse(attachInputMode(exercise), response);

const checkAnswer = (exercise, response) => grade(exercise, response).isCorrect;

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

const PASSIVE = buildTyped('The nets were being mended by the fishermen.', {
  promptEn: 'The fishermen were mending the nets.',
});
const STOPPED_GAP = buildTyped('stopped', {
  type: 'fill',
  promptEn: 'The bus ___ (stop) at the market.',
});
const CHOICE_GAP = {
  type: 'fill',
  promptEn: 'The bus ___ here.',
  promptBn: 'বাসটি এখানে থামল।',
  options: ['stopped', 'stops'],
  answer: ['stopped'],
};
const TRANSCRIPTION = {
  type: 'listen',
  promptEn: 'You receive a message.',
  options: ['You receive a message.', 'You read a message.'],
  answer: ['You receive a message.'],
};

test.each([
  ['The nets were being mended by teh fishermen', 'spelling', PASSIVE],
  ['The nets were being mended by the fishrmen', 'spelling', PASSIVE],
  ['The bus stopped at the markit', 'spelling', STOPPED_GAP],
  ['I dont know', 'apostrophe', buildTyped("I don't know.")],
  ['I dont know', 'apostrophe', buildTyped('I do not know.')],
  ['It is Rinas book', 'apostrophe', buildTyped("It is Rina's book.")],
  ['I have 5 books', 'number', buildTyped('I have five books.')],
  ['He is 25', 'number', buildTyped('He is twenty-five.')],
  ['It costs 1,200 taka', 'number', buildTyped('It costs one thousand two hundred taka.')],
])('%j is right with a note about the %s', (response, note, exercise) => {
  expect(grade(exercise, response)).toEqual({ isCorrect: true, note });
});

test.each([
  ['stoped', 'in the word that a gap tests', STOPPED_GAP],
  ['The nets were being mendid by the fishermen', 'in the word that a rewriting changes', PASSIVE],
  ['The nets were being mended by the fisherman', 'that makes another form', PASSIVE],
  ['The pets were being mended by the fishermen', 'that makes another word', PASSIVE],
  ['We bought furnitures', 'that makes a false plural', buildTyped('We bought furniture.')],
  ['I have 6 books', 'that makes another number', buildTyped('I have five books.')],
  ['The boys bag', 'that turns a possessive into a plural', buildTyped("The boy's bag")],
  [
    'I dont know.',
    'that a strict exercise may test',
    buildTyped("I don't know.", { isStrict: true, promptEn: "i don't know" }),
  ],
])('%j is wrong, for a slip %s', (response, _, exercise) => {
  expect(grade(exercise, response)).toEqual({ isCorrect: false });
});

test.each([
  ['We bought rice,oil and salt.', 'We bought rice, oil and salt.'],
  ['We bought rice , oil and salt.', 'We bought rice, oil and salt.'],
  ['We bought rice ,oil and salt.', 'We bought rice, oil and salt.'],
  ['Sumon said,"I am ready."', 'Sumon said, "I am ready."'],
  ['Are you new ?', 'Are you new?'],
])('a strict exercise accepts %j with a note about the spacing', (response, answer) => {
  expect(grade(buildTyped(answer, { isStrict: true }), response)).toEqual({
    isCorrect: true,
    note: 'spacing',
  });
});

test('a strict exercise has no note for doubled spaces or curly quotes', () => {
  expect(grade(buildTyped('He said, "Go."', { isStrict: true }), ' He  said, “Go.” ')).toEqual({
    isCorrect: true,
  });
});

test('a missing space after a comma marks the words on both sides', () => {
  const { corrections } = describeFeedback(buildTyped('Buy rice, oil now.', { isStrict: true }), {
    isCorrect: true,
    note: 'spacing',
    response: 'Buy rice,oil now.',
  });

  expect(corrections[0].filter(({ isDifferent }) => isDifferent).map(({ word }) => word)).toEqual([
    'rice,',
    'oil',
  ]);
});

test('a word-order error marks the word that is out of order', () => {
  const { corrections } = describeFeedback(buildTyped('I always drink tea.'), {
    isCorrect: false,
    response: 'I drink tea always',
  });

  expect(corrections[0].filter(({ isDifferent }) => isDifferent)).toEqual([
    { word: 'always', isDifferent: true },
  ]);
});

test('the correction is the accepted answer that is closest to the response', () => {
  const exercise = { ...buildTyped(), answer: ['My number is seven.', 'Seven is my number.'] };

  const { spokenText } = describeFeedback(exercise, {
    isCorrect: false,
    response: 'Seven am my number',
  });

  expect(spokenText).toBe('Seven is my number.');
});

test('a typed synonym is asked again with the first letter', () => {
  expect(grade(buildTyped('big', { synonyms: ['large'] }), 'Large')).toEqual({
    retry: { inputMode: 'typing', hint: 'firstLetter' },
  });
});

test.each([
  ['stopped', { isCorrect: true }],
  ['stops', { isCorrect: false }],
  ['stoped', { isCorrect: false }],
  ['halted', { retry: { inputMode: 'choice', hint: 'options' } }],
])('%j in a recalled gap gives %j', (response, expectedGrade) => {
  expect(grade(convertToRecall(CHOICE_GAP), response)).toEqual(expectedGrade);
});

test('a transcription of plain words becomes a dictation', () => {
  expect(convertToRecall(TRANSCRIPTION).inputMode).toBe('typing');
});

test.each([
  ['a gap with two answers', { ...CHOICE_GAP, answer: ['stopped', 'stops'] }],
  [
    'a gap that stays empty',
    { ...CHOICE_GAP, options: ['(nothing)', 'to'], answer: ['(nothing)'] },
  ],
  ['a sentence with a name', { ...TRANSCRIPTION, promptEn: 'I am Mitu.', answer: ['I am Mitu.'] }],
  ['a lone word', { ...TRANSCRIPTION, promptEn: 'two', answer: ['two'] }],
  ['a question about the audio', { ...TRANSCRIPTION, answer: ['মেসেজ'] }],
])('%s keeps its options in a recall lesson', (_, exercise) => {
  expect(attachInputMode(convertToRecall(exercise)).inputMode).toBe('choice');
});

test('an unknown exercise type is an error', () => {
  expect(() => grade({ id: 'x-1', type: 'essay', options: [] }, '')).toThrow(
    'exercise id=x-1 has unknown type=essay',
  );
});
