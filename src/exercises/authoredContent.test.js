import { readDirectory, readUnits } from '../../dev/fixtures/contentFiles';
import { attachInputMode, convertToRecall, gradeResponse } from './exerciseTypes';

const exercises = [
  ...readUnits().flatMap(({ lessons, testExercises }) => [
    ...lessons.flatMap((lesson) => lesson.exercises),
    ...testExercises,
  ]),
  ...['grammar', 'question-bank', 'readings']
    .flatMap(readDirectory)
    .flatMap((item) => item.exercises),
].map(attachInputMode);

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
  const { inputMode } = exercise;
  if (inputMode === 'pairs') return [{ wrongCount: 0 }];
  return inputMode === 'tiles'
    ? exercise.answer.map((sentence) => buildFromTiles(exercise, sentence))
    : exercise.answer;
};

const listWrongResponses = (exercise) => {
  const { inputMode } = exercise;
  if (inputMode === 'pairs') return [{ wrongCount: 1 }];
  if (inputMode === 'choice')
    return exercise.options.filter((option) => !exercise.answer.includes(option));
  return [[...exercise.options, 'banana', exercise.answer[0]].join(' ')];
};

const listFailingIds = (listResponses, expectedResult, checkedExercises = exercises) =>
  checkedExercises
    .filter((exercise) =>
      listResponses(exercise).some(
        (response) => gradeResponse(exercise, response).isCorrect !== expectedResult,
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

test('no wrong option of a recalled exercise is accepted when typed', () => {
  const recalledExercises = exercises
    .filter(({ inputMode }) => inputMode === 'choice')
    .map(convertToRecall)
    .filter(({ inputMode }) => inputMode === 'typing');
  const listWrongOptions = ({ options, answer }) =>
    options.filter((option) => !answer.includes(option));

  expect(listFailingIds(listWrongOptions, false, recalledExercises)).toEqual([]);
});
