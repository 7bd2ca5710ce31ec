import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/propertyOptions';
import { findNextSection, findPassedSection } from './placementSearch';

const runSearch = (isCorrect, firstSection = 1) => {
  const answers = [];
  for (let section; (section = findNextSection(answers, firstSection));)
    answers.push({ sectionNumber: section, isCorrect: isCorrect(section, answers.length) });
  return answers;
};

const anyAnswerPattern = fc.array(fc.boolean(), { minLength: 30, maxLength: 30 });

test.each([1, 2, 3, 4, 5, 6, 7])(
  'a learner who knows exactly %i sections passes that one',
  (level) => {
    expect(findPassedSection(runSearch((section) => section <= level))).toBe(level);
  },
);

test('a learner who knows nothing is asked at most five questions', () => {
  expect(runSearch(() => false).length).toBeLessThanOrEqual(5);
});

test('no pattern of answers gets more than 25 questions', () => {
  fc.assert(
    fc.property(anyAnswerPattern, (pattern) => {
      expect(runSearch((_, index) => pattern[index]).length).toBeLessThanOrEqual(25);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a section that is passed already is not asked again', () => {
  const sections = runSearch(() => false, 4).map(({ sectionNumber }) => sectionNumber);

  expect(Math.min(...sections)).toBe(4);
});

test.each([
  [12, 2],
  [11, undefined],
])('%i right answers of 15 in section 2 pass section %s', (correctCount, expectedSection) => {
  const answers = Array.from({ length: 15 }, (_, index) => ({
    sectionNumber: 2,
    isCorrect: index < correctCount,
  }));

  expect(findPassedSection(answers)).toBe(expectedSection);
});
