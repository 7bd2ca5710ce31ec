import { calculateDueDay, encodeReview, GRADES } from '../../src/review/cardSchedule';
import { buildContent } from './content';

/** The day number of 2027-01-13, on which tests start. */
export const TODAY = 377;

const buildEntry = (headword, meaningBn, example, fields) => ({
  id: `${headword}:noun`,
  headword,
  pos: 'noun',
  cefr: 'A1',
  ipa: headword,
  meaningBn,
  examples: [{ textEn: example, textBn: 'উদাহরণের অর্থ।' }],
  inflectedForms: [`${headword}s`],
  frequencyBand: 1,
  audioUrl: null,
  ...fields,
});

export const LISTED_ENTRIES = [
  buildEntry('umbrella', 'ছাতা', 'It is raining. Take an umbrella.'),
  buildEntry('shop', 'দোকান', 'The shop is open.'),
  buildEntry('store', 'দোকান; গুদাম', 'This store sells rice.'),
  buildEntry('river', 'নদী', 'The river is wide.'),
  buildEntry('cow', 'গরু', 'Our cows eat grass.'),
  buildEntry('door', 'দরজা', 'Please close the door.'),
];

/** The usual test content, whose first lesson teaches two words, with an A1 and an SSC word list. */
export const buildReviewContent = () => {
  const content = buildContent();
  content.units[0].lessons[0].newWords = [
    { textEn: 'morning', wordId: 'morning:noun', meaningBn: 'সকাল' },
    { textEn: 'good', wordId: 'good:adjective', meaningBn: 'ভালো' },
  ];
  content.words.push(...structuredClone(LISTED_ENTRIES));
  content.wordLists = [
    { id: 'a1-1', wordIds: LISTED_ENTRIES.map(({ id }) => id) },
    { id: 'ssc-1', wordIds: ['courage:noun', 'book:noun'] },
  ];
  return content;
};

/** A card of the A1 list that was answered rightly on each of `days`. */
export const buildCard = (days, fields) => {
  const reviews = days.map((day) => encodeReview(day, GRADES.right));
  const dueDay = reviews.length > 0 ? calculateDueDay(reviews) : TODAY;
  return { chunkId: 'wordlist-a1-1', level: 'A1', reviews, dueDay, ...fields };
};

/** A card that is due today and has passed `stepCount` steps. */
export const buildDueCard = (stepCount, fields) =>
  buildCard([TODAY - 60, TODAY - 58, TODAY - 47].slice(0, stepCount), { dueDay: TODAY, ...fields });
