import { readUnits } from '../../dev/fixtures/contentFiles';
import { listSpeakers, mapDialogueFaces } from './speakers';

const buildSentence = (text) => ({ promptEn: '', answer: [text] });

test.each([
  ['I am a doctor.', 'doctor'],
  ['My name is Rina.', 'student'],
  ['My wife is a teacher.', 'shopkeeper'],
  ["I don't take sugar in my tea.", 'shopkeeper'],
])('%j is said by the %s', (text, speaker) => {
  expect(listSpeakers([buildSentence(text)])).toEqual([speaker]);
});

test('no lesson has the same speaker twice running', () => {
  const hasRepeat = ({ exercises }) =>
    listSpeakers(exercises).some((name, index, names) => name === names[index - 1]);

  expect(readUnits().flatMap(({ lessons }) => lessons.filter(hasRepeat))).toEqual([]);
});

test('two women in a dialogue get two different faces of women', () => {
  const lines = ['Nila', 'Puja'].map((speaker) => ({ speaker, textEn: 'Hello.' }));

  expect([...mapDialogueFaces(lines).values()]).toEqual(['student', 'office-worker']);
});

test('a manager who is called sir gets the face of a man in an office', () => {
  const lines = [
    { speaker: 'Manager', textEn: 'Come in.' },
    { speaker: 'Nila', textEn: 'Thank you, sir.' },
  ];

  expect(mapDialogueFaces(lines).get('Manager')).toBe('manager');
});
