import { fsrs, Rating } from 'ts-fsrs';

import { countDaysBetween } from '../../utils/dhakaTime';

// Stored days count from this date, so it never changes.
const FIRST_DATE = '2026-01-01';
const GRADE_RADIX = 10;
const MIN_KNOWN_RECALL = 0.8;

// A card is reviewed at most once a day, so FSRS's same-day steps are off.
const algorithm = fsrs({ request_retention: 0.9, enable_short_term: false });

export const GRADES = { wrong: Rating.Again, helped: Rating.Hard, right: Rating.Good };

export const STEPS = ['choose', 'hear', 'type', 'gap'];

/** A date before FIRST_DATE comes from a clock that was reset, and counts as day 0. */
export const getDayNumber = (date) => Math.max(0, countDaysBetween(FIRST_DATE, date));

// A review is one integer, so that a card's whole history is a few bytes.
export const encodeReview = (day, grade) => day * GRADE_RADIX + grade;

const getDay = (review) => Math.floor(review / GRADE_RADIX);

const getGrade = (review) => review % GRADE_RADIX;

/** `reviews` are ascending. Of several on one day, as from two phones, the worst counts. */
const listCountedReviews = (reviews) =>
  reviews.filter((review, index) => index === 0 || getDay(review) > getDay(reviews[index - 1]));

export const calculateDueDay = (reviews) => {
  let memory = null;
  let previousDay = getDay(reviews[0]);
  for (const review of listCountedReviews(reviews)) {
    memory = algorithm.next_state(memory, getDay(review) - previousDay, getGrade(review));
    previousDay = getDay(review);
  }
  return previousDay + algorithm.next_interval(memory.stability, 0);
};

export const isNewCard = ({ reviews }) => reviews.length === 0;

/** Both return undefined for a new card. */
export const getFirstReviewDay = (card) => (isNewCard(card) ? undefined : getDay(card.reviews[0]));

export const getLastReviewDay = (card) =>
  isNewCard(card) ? undefined : getDay(card.reviews.at(-1));

/** Returns the card without the reviews that a clock set far ahead has dated after tomorrow. */
export const ignoreFutureReviews = (card, day) => {
  if (isNewCard(card) || getLastReviewDay(card) <= day + 1) return card;
  const reviews = card.reviews.filter((review) => getDay(review) <= day + 1);
  return { ...card, reviews, dueDay: reviews.length > 0 ? calculateDueDay(reviews) : day };
};

const STEP_CHANGES = { [GRADES.wrong]: -1, [GRADES.helped]: 0, [GRADES.right]: 1 };

/** Returns 0 to STEPS.length. A right answer climbs a step, and a wrong one descends. */
export const countPassedSteps = ({ reviews }) =>
  listCountedReviews(reviews).reduce(
    (count, review) => Math.min(STEPS.length, Math.max(0, count + STEP_CHANGES[getGrade(review)])),
    0,
  );

/** Returns FSRS's probability that a reviewed card is remembered on `day`. */
export const predictRecall = (card, day) => {
  const lastDay = getLastReviewDay(card);
  const stability = (card.dueDay - lastDay) / algorithm.interval_modifier;
  return algorithm.forgetting_curve(Math.max(0, day - lastDay), stability);
};

/** A card is known once it was typed unaided, until it is missed or probably forgotten. */
export const isCardKnown = (card, day) =>
  countPassedSteps(card) > STEPS.indexOf('type') &&
  getGrade(listCountedReviews(card.reviews).at(-1)) !== GRADES.wrong &&
  predictRecall(card, day) >= MIN_KNOWN_RECALL;
