import fc from 'fast-check';

import { buildCard, TODAY } from '../../test/fakes/reviewContent';
import { PROPERTY_OPTIONS } from '../../test/propertyOptions';
import {
  calculateDueDay,
  countPassedSteps,
  encodeReview,
  getDayNumber,
  GRADES,
  isCardKnown,
} from './cardSchedule';
import { mergeCards } from './cardsSlice';
import { buildDailyQueue } from './dailyQueue';

const { wrong, helped, right } = GRADES;

const encode = (...reviews) => reviews.map(([day, grade]) => encodeReview(day, grade));

test.each([
  ['a wrong answer', [[0, wrong]], 1],
  ['a right answer', [[0, right]], 2],
  [
    'two right answers',
    [
      [0, right],
      [2, right],
    ],
    13,
  ],
  [
    'a hint at the second answer',
    [
      [0, right],
      [2, helped],
    ],
    10,
  ],
])('after %s the card is due on its day', (title, reviews, dueDay) => {
  expect(calculateDueDay(encode(...reviews))).toBe(dueDay);
});

test.each([
  ['climbs with a right answer', right, 3],
  ['stays after a hint', helped, 2],
  ['descends with a wrong answer', wrong, 1],
])('a card %s', (title, grade, stepCount) => {
  expect(countPassedSteps({ reviews: encode([0, right], [2, right], [13, grade]) })).toBe(
    stepCount,
  );
});

test('of two answers on one day, the worse counts', () => {
  expect(calculateDueDay(encode([0, wrong], [0, right]))).toBe(1);
});

test('a clock that was reset to 1970 gives day 0', () => {
  expect(getDayNumber('1970-01-01')).toBe(0);
});

describe('a word is known', () => {
  test('not before it was typed', () => expect(isCardKnown(buildCard([0, 2]), 3)).toBe(false));

  test('once it was typed', () => expect(isCardKnown(buildCard([0, 2, 13]), 14)).toBe(true));

  test('not after a year without review', () =>
    expect(isCardKnown(buildCard([0, 2, 13]), 378)).toBe(false));

  test('not after it was missed', () => {
    const card = mergeCards(buildCard([0, 2, 13, 60]), { reviews: encode([200, wrong]) });

    expect(isCardKnown(card, 200)).toBe(false);
  });
});

describe('merging', () => {
  const cardArbitrary = fc
    .record(
      {
        chunkId: fc.constantFrom('unit-1', 'wordlist-a1-1'),
        level: fc.constantFrom('A1', 'A2'),
        toggleCount: fc.nat(3),
        dueDay: fc.nat(5),
        reviews: fc.array(fc.constantFrom(11, 13, 32, 93), { maxLength: 3 }),
      },
      { requiredKeys: ['dueDay', 'reviews'] },
    )
    .map((card) => mergeCards(card, card));
  const assertProperty = (check) =>
    fc.assert(fc.property(cardArbitrary, cardArbitrary, cardArbitrary, check), PROPERTY_OPTIONS);

  test('is commutative', () =>
    assertProperty((a, b) => void expect(mergeCards(a, b)).toEqual(mergeCards(b, a))));

  test('is associative', () =>
    assertProperty((a, b, c) => {
      expect(mergeCards(mergeCards(a, b), c)).toEqual(mergeCards(a, mergeCards(b, c)));
    }));

  test('keeps the reviews of both phones', () => {
    expect(mergeCards(buildCard([0, 2]), buildCard([0, 3])).reviews).toEqual([3, 23, 33]);
  });
});

describe('the daily queue', () => {
  const buildEntries = (prefix, count, card) =>
    Array.from({ length: count }, (_, index) => [`${prefix}${index}`, card]);
  const overdueEntries = buildEntries('old', 400, buildCard([TODAY - 40]));

  test('holds 26 cards after a month away', () => {
    expect(buildDailyQueue(overdueEntries, TODAY).dueIds).toHaveLength(26);
  });

  test("is empty once the day's 26 are answered", () => {
    const doneEntries = buildEntries('done', 26, buildCard([TODAY - 9, TODAY]));

    expect(buildDailyQueue([...overdueEntries, ...doneEntries], TODAY).dueIds).toEqual([]);
  });

  test("starts with the latest lesson's words, even in a backlog", () => {
    const entries = [
      ...overdueEntries,
      ...buildEntries('waiting', 50, buildCard([], { dueDay: TODAY - 5 })),
      ['latest', buildCard([])],
    ];

    expect(buildDailyQueue(entries, TODAY).dueIds[0]).toBe('latest');
  });

  test('introduces no word in a backlog', () => {
    expect(buildDailyQueue(overdueEntries, TODAY).newWordCount).toBe(0);
  });

  test('introduces five words when few cards are due', () => {
    expect(buildDailyQueue(overdueEntries.slice(0, 3), TODAY).newWordCount).toBe(5);
  });

  test('introduces at most ten words a day', () => {
    expect(buildDailyQueue(buildEntries('new', 10, buildCard([TODAY])), TODAY).newWordCount).toBe(
      0,
    );
  });
});
