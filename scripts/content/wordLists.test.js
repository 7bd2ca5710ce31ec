import { readDirectory, readUnits } from '../../dev/fixtures/contentFiles';
import { isAdultEntry } from '../../src/dictionary/search/adultWords';
import { attachInputMode, gradeResponse } from '../../src/exercises/exerciseTypes';
import { buildCardExercise } from '../../src/review/cardExercises';
import { buildEntryText, listPackTexts, listUnitTexts } from '../../src/review/cardTexts';
import { buildCard, TODAY } from '../../test/fakes/reviewContent';
import { readDictionary } from './readDictionary.mjs';

const units = readUnits();
const words = readDictionary('content/dictionary');
const wordLists = readDirectory('word-lists').flat();
const phrasePacks = readDirectory('phrasebook');
const entriesById = new Map(words.map((entry) => [entry.id, entry]));
const listEntries = (parts) =>
  parts.flatMap(({ wordIds }) => wordIds.map((id) => entriesById.get(id)));
const textGroups = [
  ...units.map(listUnitTexts),
  ...phrasePacks.map(listPackTexts),
  ...wordLists.map((part) => listEntries([part]).map((entry) => buildEntryText(entry))),
];

test('the course and the level lists cover 4,000 headwords', () => {
  const courseWordIds = units.flatMap(({ lessons }) =>
    lessons.flatMap(({ newWords }) => newWords.flatMap(({ wordId }) => wordId ?? [])),
  );
  const levelEntries = listEntries(wordLists.filter(({ list }) => /\d/.test(list)));
  const entries = [...courseWordIds.map((id) => entriesById.get(id)), ...levelEntries];

  expect(new Set(entries.map(({ headword }) => headword)).size).toBeGreaterThanOrEqual(4000);
});

test('no list has an adult word', () => {
  expect(listEntries(wordLists).filter(isAdultEntry)).toEqual([]);
});

test.each([0, 2, 3])(
  'each card that has passed %i steps accepts its answer and has four distinct options',
  (stepCount) => {
    const isSound = (exercise) =>
      new Set(exercise.options).size === 4 &&
      exercise.answer[0] !== '' &&
      gradeResponse(exercise, exercise.answer[0]).isCorrect;

    const unsoundIds = textGroups.flatMap((texts) =>
      texts
        .map((text) =>
          attachInputMode(
            buildCardExercise({
              text,
              card: buildCard([0, 2, 13].slice(0, stepCount)),
              pool: texts,
              day: TODAY,
            }),
          ),
        )
        .filter((exercise) => !isSound(exercise))
        .map(({ id }) => id),
    );

    expect(unsoundIds).toEqual([]);
  },
);
