import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/propertyOptions';
import { chooseTasks } from './chooseTasks';

const buildTopics = (count) =>
  Array.from({ length: count }, (_, index) => ({
    id: `topic-${index}`,
    exams: ['ssc'],
    averagePercent: null,
    mistakeCount: 0,
  }));

const FACTS = {
  purpose: null,
  daysUntilExam: null,
  dayNumber: 0,
  dueCardCount: 0,
  dueMistakeCount: 0,
  topics: buildTopics(3),
  writtenCategories: [],
  hasTakenMockTest: false,
};

const listTypes = (facts) =>
  chooseTasks({ ...FACTS, ...facts }).map((steps) => steps.map(({ type }) => type));

test('a new learner gets a lesson, new words and speaking', () => {
  expect(listTypes({})).toEqual([['lesson'], ['newWords'], ['speaking']]);
});

test('due cards and mistakes are one task', () => {
  expect(listTypes({ dueCardCount: 12, dueMistakeCount: 2 })[1]).toEqual(['review', 'mistakes']);
});

test('a learner who finds the letters hard starts with them', () => {
  expect(listTypes({ needsLetters: true })[0]).toEqual(['letters']);
});

test('the weakest topic is practised again', () => {
  const topics = buildTopics(3).map((topic, index) => ({
    ...topic,
    averagePercent: [70, 40, 90][index],
  }));

  expect(chooseTasks({ ...FACTS, topics })[2]).toEqual([
    { type: 'grammar', id: 'topic-1', count: 10 },
  ]);
});

test('every question type is covered before the exam, even with missed days', () => {
  const anyMissedDays = fc.uniqueArray(fc.integer({ min: 2, max: 120 }), { maxLength: 20 });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 120 }), anyMissedDays, (dayCount, missedDays) => {
      const facts = { ...FACTS, purpose: 'ssc', topics: buildTopics(30), writtenCategories: [] };
      const coveredIds = new Set();
      for (let daysUntilExam = dayCount; daysUntilExam > 0; daysUntilExam -= 1) {
        if (missedDays.includes(daysUntilExam)) continue;
        for (const { type, id } of chooseTasks({
          ...facts,
          daysUntilExam,
          dayNumber: daysUntilExam,
        })[2]) {
          coveredIds.add(`${type}/${id}`);
          if (type === 'grammar') facts.topics.find((topic) => topic.id === id).averagePercent = 50;
          if (type === 'writing') facts.writtenCategories.push(id);
          if (type === 'exam') facts.hasTakenMockTest = true;
        }
      }
      expect(coveredIds.size).toBe(30 + 6 + 1);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [null, 0],
  ['ssc', 0],
  ['ssc', 1],
])(
  'with purpose=%s on dayNumber=%i, a topic that was practised today stays the task',
  (purpose, dayNumber) => {
    const topics = buildTopics(30);
    Object.assign(topics[0], { averagePercent: 100, isPractisedToday: true });

    expect(chooseTasks({ ...FACTS, purpose, dayNumber, topics })[2]).toEqual([
      { type: 'grammar', id: 'topic-0', count: 10 },
    ]);
  },
);
