import { findItem } from '../paperParts';
import { buildAppOutcome, calculateItemMaximum } from './outcomes';

/** The key of the response that lists the items' letters in the learner's order. */
export const ORDER_KEY = 'order';

/** Returns the outcomes in the accepted order that earns most. A response is the position that the learner gave. */
export const markRearrange = (question, { responses }) => {
  const letters = responses[ORDER_KEY] ?? [];
  const countMatches = (order) => order.filter((letter, index) => letter === letters[index]).length;
  const bestOrder = question.orders
    .map((order) => order.split(' '))
    .reduce((best, order) => (countMatches(order) > countMatches(best) ? order : best));
  return bestOrder.map((letter, index) =>
    buildAppOutcome({
      item: findItem(question, letter),
      response: letters.includes(letter) ? String(letters.indexOf(letter) + 1) : '',
      position: index + 1,
      isCorrect: letters[index] === letter,
      maximum: calculateItemMaximum(question),
    }),
  );
};
