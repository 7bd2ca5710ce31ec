import fc from 'fast-check';
import { isPlainObject } from '@reduxjs/toolkit';

import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import { launchSignedIn, syncPhones } from '../../test/fixturePhone';
import { PROPERTY_OPTIONS } from '../../test/propertyOptions';
import { sumValues } from '../../utils/arrays';
import { formatTimestamp } from '../../utils/dhakaTime';
import { awardBadges } from '../badges/badgesSlice';
import { toggleBookmark } from '../bookmarks/bookmarksSlice';
import { loseHeart } from '../hearts/heartsSlice';
import { recordCorrectAnswer, recordWrongAnswer } from '../mistakes/mistakesSlice';
import { recordPaperResult, recordQuestionScore } from '../papers/resultSlices';
import { recordPracticeScore } from '../practice/practiceScoresSlice';
import { addReview, setInReview } from '../review/cardsSlice';
import { updateSettings } from '../settings/settingsSlice';
import { markDone, recordSpokenLine } from '../speaking/speakingSlices';
import { mapSlices } from '../storage/defineSlice';
import { sumCounter } from './counters';

const PHONE_COUNT = 3;

const answer = (recordAnswer) => (choice) =>
  recordAnswer({ exerciseId: `e${choice % 2}`, chunkId: 'unit-1', nowMs: Date.now() });

const CHANGES = {
  wrong: answer(recordWrongAnswer),
  correct: answer(recordCorrectAnswer),
  bookmark: (choice) => toggleBookmark({ targetType: 'word', targetId: `w${choice % 2}` }),
  theme: (choice) => updateSettings({ theme: ['light', 'dark', 'system'][choice] }),
  goal: (choice) => updateSettings({ dailyGoalXp: [10, 30, 50][choice] }),
  heart: () => loseHeart(Date.now()),
  badge: (choice) =>
    awardBadges({ badgeIds: [`b${choice}`], earnedAt: formatTimestamp(Date.now()) }),
  phrase: (choice) => markDone({ progressKey: 'pack/clinic', id: `clinic-${choice}` }),
  line: recordSpokenLine,
  score: (choice) => recordPracticeScore({ sourceId: 'listening', percent: choice * 50 }),
  review: (choice) =>
    addReview({ source: { cardId: 'book:noun' }, day: 377 + (choice % 2), grade: choice + 1 }),
  paper: (choice) =>
    recordPaperResult({
      id: `sitting-${choice}`,
      completedAt: formatTimestamp(choice),
      scores: [],
      answers: {},
    }),
  question: (choice) =>
    recordQuestionScore({
      paperId: 'ssc-1-01',
      questionId: 'q1',
      score: { appMarks: choice },
      nowMs: Date.now(),
    }),
  card: (choice) => setInReview({ cardId: 'book:noun', level: 'A1' }, choice > 0),
};

// A delay of 0 makes ties, and a negative one a clock that has moved back.
const changeArbitrary = fc.record({
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  kind: fc.constantFrom(...Object.keys(CHANGES)),
  choice: fc.nat(2),
  delayMs: fc.constantFrom(0, 0, 1000, -1000),
});

const applyChange = (phones, { phoneIndex, kind, choice, delayMs }) => {
  jest.setSystemTime(Date.now() + delayMs);
  phones[phoneIndex].store.dispatch(CHANGES[kind](choice));
};

const launchPhones = async () => {
  const backend = connectFixtureBackend();
  jest.setSystemTime(new Date('2027-01-13T06:00:00Z'));
  const phones = [];
  while (phones.length < PHONE_COUNT) {
    const phone = await launchSignedIn();
    phones.push(phone);
  }
  await syncPhones(...phones);
  return { backend, phones };
};

/** Returns what syncs. Replica ids differ between runs, so each counter becomes its sum. */
const readSyncedState = ({ store, slices }) => {
  const state = mapSlices(
    slices.filter(({ sync }) => sync),
    ({ name }) => store.getState()[name],
  );
  const isCounter = (name, value) =>
    /^(count|lineCount|percentSum|wrongCountByReplica)$/.test(name) && isPlainObject(value);
  return JSON.parse(
    JSON.stringify(state, (name, value) => {
      // Each phone celebrates its own badges, counts its own day's lines, and limits the refill timer by its own clock.
      if (['isNew', 'refillAt', 'lastDay'].includes(name)) return undefined;
      return isCounter(name, value) ? sumCounter(value) : value;
    }),
  );
};

test('offline changes merge to the same records whichever phone syncs first', async () => {
  const mergeInOrder = async (changes, order) => {
    const { phones } = await launchPhones();
    changes.forEach((change) => applyChange(phones, change));
    await syncPhones(...order.map((index) => phones[index]));
    return readSyncedState(phones[0]);
  };

  await fc.assert(
    fc.asyncProperty(
      fc.array(changeArbitrary, { minLength: 5, maxLength: 30 }),
      fc.constantFrom([2, 1, 0], [1, 2, 0], [2, 0, 1], [0, 2, 1], [1, 0, 2]),
      async (changes, order) => {
        expect(await mergeInOrder(changes, order)).toEqual(await mergeInOrder(changes, [0, 1, 2]));
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 40 },
  );
});

describe('with syncs between the changes, and some requests lost or repeated', () => {
  const DELIVERIES = {
    normal: (request, send) => send(),
    requestLost: () => null,
    responseLost: (request, send) => send() && null,
    repeated: (request, send) => send() && send(),
  };
  const stepsArbitrary = fc.array(
    fc.record({
      change: changeArbitrary,
      delivery: fc.constantFrom(null, ...Object.keys(DELIVERIES)),
    }),
    { minLength: 5, maxLength: 40 },
  );

  const runSteps = async (steps) => {
    const { backend, phones } = await launchPhones();
    for (const { change, delivery } of steps) {
      applyChange(phones, change);
      backend.intercept = DELIVERIES[delivery ?? 'normal'];
      if (delivery) await phones[change.phoneIndex].syncTask.run();
    }
    backend.intercept = DELIVERIES.normal;
    await syncPhones(...phones);
    return phones;
  };

  const assertProperty = (check) =>
    fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => check(await runSteps(steps), steps)),
      { ...PROPERTY_OPTIONS, numRuns: 40 },
    );

  test('every phone ends with the same records', () =>
    assertProperty(([firstPhone, ...otherPhones]) => {
      for (const phone of otherPhones)
        expect(readSyncedState(phone)).toEqual(readSyncedState(firstPhone));
    }));

  test('every wrong answer counts exactly once', () =>
    assertProperty(([{ store }], steps) => {
      const wrongCounts = Object.values(store.getState().mistakes).map(
        ({ wrongCount }) => wrongCount,
      );
      expect(sumValues(wrongCounts)).toBe(
        steps.filter(({ change }) => change.kind === 'wrong').length,
      );
    }));
});
