import { readGrammarTopics, readUnits } from '../../dev/fixtures/contentFiles';
import { checkAnswer, getInputMode } from './checkAnswer';

const exercises = [
  ...readUnits().flatMap(({ lessons, testExercises }) => [
    ...lessons.flatMap((lesson) => lesson.exercises),
    ...testExercises,
  ]),
  ...readGrammarTopics().flatMap((topic) => topic.exercises),
];

const removePunctuation = (word) => word.replace(/^[.,!?;:"“”]+|[.,!?;:"“”]+$/g, '').toLowerCase();

const buildFromTiles = ({ options, isStrict }, sentence) =>
  sentence
    .split(' ')
    .map((word) =>
      options.find((tile) =>
        isStrict ? tile === word : tile.toLowerCase() === removePunctuation(word),
      ),
    )
    .join(' ');

const listRightResponses = (exercise) => {
  const inputMode = getInputMode(exercise);
  if (inputMode === 'pairs') return [0];
  return inputMode === 'tiles'
    ? exercise.answer.map((sentence) => buildFromTiles(exercise, sentence))
    : exercise.answer;
};

const listWrongResponses = (exercise) => {
  const inputMode = getInputMode(exercise);
  if (inputMode === 'pairs') return [1];
  if (inputMode === 'choice')
    return exercise.options.filter((option) => !exercise.answer.includes(option));
  return [[...exercise.options, 'banana', exercise.answer[0]].join(' ')];
};

const listFailingIds = (listResponses, expectedResult) =>
  exercises
    .filter((exercise) =>
      listResponses(exercise).some(
        (response) => checkAnswer(exercise, response) !== expectedResult,
      ),
    )
    .map(({ id }) => id);

test('every authored exercise accepts each of its answers', () => {
  expect(listFailingIds(listRightResponses, true)).toEqual([]);
});

test('every authored exercise refuses a wrong answer', () => {
  expect(listFailingIds(listWrongResponses, false)).toEqual([]);
});

test('no rewriting exercise accepts its own prompt unchanged', () => {
  const listPrompt = ({ type, promptEn }) => (type === 'translate' && promptEn ? [promptEn] : []);

  expect(listFailingIds(listPrompt, false)).toEqual([]);
});
