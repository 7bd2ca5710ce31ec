import { calculateItemMaximum } from '../../src/papers/marking/outcomes';
import { listPunctuationLines } from '../../src/papers/punctuation';

const WRONG_TEXT = 'zyzzyva';

const pickKey = (keys, keyIndex) => keys[Math.min(keyIndex, keys.length - 1)];

const mapItems = ({ items }, getValue) =>
  Object.fromEntries(items.map((item, index) => [item.id, getValue(item, index)]));

const mapItemWords = (question, getValue) =>
  Object.fromEntries(
    listPunctuationLines(question)
      .flat()
      .filter(({ item }) => item)
      .map((word) => [word.index, getValue(word)]),
  );

/** Returns the parts of `columns` that make `sentence`, or none if it cannot be built. */
const findParts = ({ columns: [first, second, third] }, sentence) =>
  first
    .flatMap((a) => second.flatMap((b) => third.map((c) => [a, b, c])))
    .find((parts) => parts.join(' ') === sentence);

const buildKeyResponses = (question, keyIndex) => {
  switch (question.type) {
    case 'rearrange':
      return { order: pickKey(question.orders, keyIndex).split(' ') };
    case 'punctuation':
      return mapItemWords(question, ({ answers }) => pickKey(answers, keyIndex));
    case 'columns':
      return mapItems(question, ({ answers }) => findParts(question, pickKey(answers, keyIndex)));
    default:
      return mapItems(question, ({ answers, modelEn }) => modelEn ?? pickKey(answers, keyIndex));
  }
};

/** Returns a full-marks answer to `question`, from each item's listed answer at `keyIndex`, or its last. */
export const buildKeyAnswer = (question, keyIndex = 0) => ({
  responses: buildKeyResponses(question, keyIndex),
  selfMarks: mapItems(question, ({ keyPoints = [] }) => ({
    marks: calculateItemMaximum(question),
    keyPointIndexes: [...keyPoints.keys()],
  })),
});

const findWrongOrder = ({ orders }) => {
  const keys = orders.map((order) => order.split(' '));
  const rotations = keys[0].map((_, shift) => [
    ...keys[0].slice(shift),
    ...keys[0].slice(0, shift),
  ]);
  return rotations.find((letters) =>
    keys.every((key) => key.every((letter, index) => letter !== letters[index])),
  );
};

const buildWrongResponses = (question) => {
  switch (question.type) {
    case 'rearrange':
      return { order: findWrongOrder(question) };
    case 'punctuation':
      return mapItemWords(question, ({ text }) => `${text}!!`);
    case 'columns':
      return mapItems(question, (_, index) =>
        question.columns.map((parts) => parts.at(index)).reverse(),
      );
    default:
      return mapItems(
        question,
        ({ options, answers }) =>
          options?.find((option) => !answers.includes(option)) ?? WRONG_TEXT,
      );
  }
};

/** Returns an answer in which every response is wrong, with no self-marks. */
export const buildWrongAnswer = (question) => ({
  responses: buildWrongResponses(question),
  selfMarks: {},
});
