import { screen } from '@testing-library/react-native';

import { buildOpenQuiz } from '../../dev/fakes/storedState';
import { DAY_MS } from '../../utils/dhakaTime';
import { buildCard, buildDueCard, buildReviewContent, TODAY } from '../fakes/reviewContent';
import {
  answerCorrectly,
  findControl,
  leaveResults,
  press,
  renderApp,
  returnAfter,
  submitChoice,
  typeText,
  waitUntilIdle,
} from '../renderApp';
import { doubleTap, pressAll } from '../renderQuiz';

const FIELD = 'Type your answer in English';

/** Starts the app on Wi-Fi with `cards`, and with no word list but theirs unless `hasNewWords`. */
const renderCards = async (cards, { hasNewWords, slices, ...options } = {}) => {
  const content = buildReviewContent();
  const laterCard = buildDueCard(1, { dueDay: TODAY + 9, level: undefined });
  const wordIds = hasNewWords ? [] : content.wordLists.flatMap((list) => list.wordIds);
  const laterCards = Object.fromEntries(wordIds.map((id) => [id, laterCard]));
  const app = await renderApp({
    content,
    isMetered: false,
    slices: { cards: { ...laterCards, ...cards }, ...slices },
    ...options,
  });
  await waitUntilIdle();
  return app;
};

const startRound = async (cards, options) => {
  const app = await renderCards(cards, options);
  await pressAll([/Daily review/, 'Start']);
  return app;
};

const submitText = async (text) => {
  await typeText(FIELD, text);
  await press('Check');
};

const readReviews = async (app, cardId) => (await app.readStoredState()).cards[cardId].reviews;

describe('a lesson', () => {
  const finishLesson = async () => {
    await renderApp({ content: buildReviewContent() });
    await pressAll(['Continue', 'Continue']);
    await answerCorrectly(8);
    await waitUntilIdle();
  };

  test('says on Results that its words return tomorrow', async () => {
    await finishLesson();

    expect(screen.getByText('In review from tomorrow')).toBeOnTheScreen();
  });

  test('puts its words on Home the next day', async () => {
    await finishLesson();
    await leaveResults();

    await returnAfter(DAY_MS);

    expect(screen.getByText('Review the cards that are due (2)')).toBeOnTheScreen();
  });
});

test('a round is played offline, and earns 1 XP for a right answer', async () => {
  const app = await renderCards({ 'shop:noun': buildDueCard(0) });
  await app.setOnline(false);
  await pressAll([/Daily review/, 'Start']);

  await submitChoice('দোকান');
  await press('Continue');

  expect(screen.getByLabelText(/XP.*\+1|\+1.*XP/)).toBeOnTheScreen();
});

test('after the round, the screen says when the next review is', async () => {
  await startRound({ 'shop:noun': buildDueCard(0) });

  await submitChoice('দোকান');
  await pressAll(['Continue', 'Continue']);

  expect(screen.getByText('Your next review is in 2 days.')).toBeOnTheScreen();
});

test('a second round in one launch holds the next words', async () => {
  await startRound({}, { hasNewWords: true });
  await pressAll(['Close', /SSC words/, 'Start']);

  expect(screen.getByText(/^(courage|book)$/)).toBeOnTheScreen();
});

test('without an English voice, the hearing step shows the word', async () => {
  await startRound({ 'shop:noun': buildDueCard(1) }, { voices: [] });

  expect(screen.getByText('shop')).toBeOnTheScreen();
});

test('the hearing step hides the word', async () => {
  await startRound({ 'shop:noun': buildDueCard(1) });

  expect(screen.getByText('Listen and choose')).toBeOnTheScreen();
  expect(screen.queryByText('shop')).toBeNull();
});

test('Say it on an answered card shows its meaning', async () => {
  await startRound({ 'river:noun': buildDueCard(2) });
  await submitText('river');

  await press('Say it');

  expect(screen.getByText('Listen, then say it')).toBeOnTheScreen();
  expect(screen.getByText('নদী')).toBeOnTheScreen();
});

test('a synonym brings the first letter', async () => {
  await startRound({ 'shop:noun': buildDueCard(2) });

  await submitText('store');

  expect(screen.getByLabelText('Starts with s, 4 letters')).toBeOnTheScreen();
});

test('the right word after a synonym is a right answer', async () => {
  const app = await startRound({ 'shop:noun': buildDueCard(2) });

  await submitText('store');
  await submitText('shop');

  expect((await readReviews(app, 'shop:noun')).at(-1)).toBe(3773);
});

test('a double tap on Check does not use up the second try', async () => {
  const app = await startRound({ 'shop:noun': buildDueCard(2) });
  await typeText(FIELD, 'market');

  await doubleTap('Check', 'Check');

  expect(await readReviews(app, 'shop:noun')).toHaveLength(2);
});

test('a hint outlasts a restart', async () => {
  const app = await startRound({ 'shop:noun': buildDueCard(2) });
  await press('Show the first letter');

  await app.restartApp();
  await submitText('shop');

  expect((await readReviews(app, 'shop:noun')).at(-1)).toBe(3772);
});

test('a forgotten card returns at the end, and its second answer changes no schedule', async () => {
  const app = await startRound({ 'umbrella:noun': buildDueCard(3) });

  await pressAll(['I forget', 'Got it']);
  await submitText('umbrella');

  expect((await readReviews(app, 'umbrella:noun')).slice(3)).toEqual([3771]);
});

test('leaving half-way keeps the answered card', async () => {
  await startRound({ 'shop:noun': buildDueCard(2), 'cow:noun': buildDueCard(2) });

  await pressAll(['I forget', 'Got it', 'Close', 'Leave']);

  expect(screen.getByText('1 left for today')).toBeOnTheScreen();
});

describe('on mobile data', () => {
  const openReview = async () => {
    const app = await renderApp({ content: buildReviewContent() });
    await press(/Daily review/);
    return app;
  };

  test('new words show their size before they download', async () => {
    const { backend } = await openReview();

    expect(screen.getByText('Your next words take 1 KB')).toBeOnTheScreen();
    expect(backend.requests.filter(({ url }) => url.includes('chunk=word'))).toEqual([]);
  });

  test('the download makes a round of new words', async () => {
    await openReview();

    await press(/Download words/);
    await waitUntilIdle();

    expect(screen.getByText('5 new · about 2 minutes')).toBeOnTheScreen();
  });

  test('with the server unreachable, the download waits and says so', async () => {
    const { backend } = await openReview();
    backend.isReachable = false;

    await press(/Download words/);
    await returnAfter(1000);

    expect(findControl('Retry')).toBeOnTheScreen();
  });
});

test('a word is added to review from its entry', async () => {
  await renderCards({}, { hasNewWords: true });
  await press('Dictionary');
  await typeText(/Search/, 'courage');
  await press(/^courage, noun/);

  await doubleTap('Add to review', 'Remove from review');
  await pressAll(['Back', 'Daily review']);

  expect(screen.getByText('1 to review · 5 new · about 2 minutes')).toBeOnTheScreen();
});

test("a level's list keeps the scores of word practice", async () => {
  const practiceScores = { 'words/A1': { count: { phone: 2 }, percentSum: { phone: 150 } } };
  await renderCards({}, { slices: { practiceScores } });

  await press(/Daily review/);

  expect(screen.getByText(/75%/)).toBeOnTheScreen();
});

test('an unfinished word practice of release 1.0.0 makes a card of its answer', async () => {
  const exercise = {
    id: 'pen:noun',
    type: 'mcq',
    promptEn: 'pen',
    promptBn: 'অর্থ কী?',
    options: ['কলম', 'বই'],
    answer: ['কলম'],
  };
  const app = await renderApp({
    slices: buildOpenQuiz({ kind: 'words', sourceId: 'words/A1', exercises: [exercise] }),
  });

  await submitChoice('কলম');

  expect(await readReviews(app, 'pen:noun')).toEqual([3773]);
});

test('Profile counts the words known at each level', async () => {
  const typedDays = [TODAY - 14, TODAY - 12, TODAY - 1];
  await renderCards({ 'shop:noun': buildCard(typedDays), 'cow:noun': buildCard([TODAY - 1]) });

  await press('Profile');

  expect(screen.getByLabelText('A1: 1 known, 1 being learnt')).toBeOnTheScreen();
});
