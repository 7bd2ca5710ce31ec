import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../utils/dhakaTime';
import { buildContent } from '../fakes/content';
import { advanceTime, press, renderApp, typeText, waitUntilIdle } from '../renderApp';
import { doubleTap } from '../renderQuiz';

const buildBookmarks = (targetType, targetIds) =>
  Object.fromEntries(
    targetIds.map((targetId) => [
      `${targetType}/${targetId}`,
      { targetType, targetId, isDeleted: false, updatedAt: '2027-01-01T00:00:00.000Z' },
    ]),
  );

const isWordChunkRequest = ({ url }) => url.includes('chunk=words-');

const startDictionaryDownload = async () => {
  await press('Dictionary');
  await press(/^Download/);
};

const expectDictionaryReady = () => expect(screen.getAllByTestId('word-row')).toHaveLength(20);

test('a download that was started offline finishes by itself after reconnecting', async () => {
  const { setOnline } = await renderApp();
  await setOnline(false);
  await startDictionaryDownload();
  expect(screen.getByText(/^Waiting for a connection/)).toBeOnTheScreen();

  await setOnline(true);
  await advanceTime(5_000);
  await waitUntilIdle();

  expectDictionaryReady();
});

test('a download carries on after the app is killed', async () => {
  const { backend, restartApp } = await renderApp();
  backend.isReachable = false;
  await startDictionaryDownload();
  backend.isReachable = true;

  await restartApp();
  await press('Dictionary');

  expectDictionaryReady();
});

test('a cancelled download fetches nothing more', async () => {
  const { backend } = await renderApp();
  backend.isReachable = false;
  await startDictionaryDownload();

  await press('Cancel download');
  backend.isReachable = true;
  await advanceTime(5 * MINUTE_MS);

  expect(backend.requests.filter(isWordChunkRequest)).toEqual([]);
});

test('a dropped connection does not end a download', async () => {
  const { backend } = await renderApp();
  backend.intercept = (request, send) =>
    isWordChunkRequest(request) && !request.url.includes('&part=') ? null : send();

  await startDictionaryDownload();

  expectDictionaryReady();
});

test("a download that the server fails does not blame the phone's storage", async () => {
  const { backend } = await renderApp();
  backend.intercept = (request, send) =>
    isWordChunkRequest(request) ? { status: 502, text: '' } : send();

  await startDictionaryDownload();

  expect(screen.getByText(/^Our server is having trouble/)).toBeOnTheScreen();
});

test('a clip download that hangs can be cancelled', async () => {
  const { services } = await renderApp();
  services.mediaCache.downloadFile = () => new Promise(() => {});
  await press('Listening');
  await press(/^Download/);

  await press('Cancel download');

  expect(screen.queryByText('Downloading…')).toBeNull();
});

test('a double tap on Download does not cancel it', async () => {
  const { backend } = await renderApp();
  backend.isReachable = false;
  await press('Dictionary');

  await doubleTap(/^Download/, 'Cancel download');

  expect(screen.getByText('Cancel download')).toBeOnTheScreen();
});

describe('with only the paragraphs on the phone and no connection', () => {
  const renderWithParagraphs = async (slices) => {
    const content = buildContent();
    const [paragraph] = content.modelAnswers;
    content.modelAnswers.push({
      ...paragraph,
      id: 'letter-picnic',
      category: 'letter',
      title: 'A Picnic',
    });
    const app = await renderApp({ content, slices });
    await press('Writing');
    await press(/^Paragraph/);
    await press('Back');
    await app.setOnline(false);
    return app;
  };

  test("Writing's search finds a paragraph", async () => {
    await renderWithParagraphs();

    await typeText('Search titles', 'paragraph on a rainy day');

    expect(screen.getByText('A Rainy Day')).toBeOnTheScreen();
  });

  test("Writing's search names the categories that it lacks", async () => {
    await renderWithParagraphs();

    await typeText('Search titles', 'picnic');

    expect(screen.getByText('Not on this phone yet, so not shown here: Letter.')).toBeOnTheScreen();
  });

  test("Writing's search does not say that no title matches while it fetches the rest", async () => {
    const { backend, setOnline } = await renderWithParagraphs();
    backend.intercept = () => new Promise(() => {});
    await setOnline(true);

    await typeText('Search titles', 'picnic');

    expect(screen.getByLabelText('Loading…')).toBeOnTheScreen();
    expect(screen.queryByText('No matching title')).toBeNull();
  });

  test('Bookmarks lists the bookmarked paragraph', async () => {
    await renderWithParagraphs({
      bookmarks: buildBookmarks('model', [buildContent().modelAnswers[0].id, 'letter-picnic']),
    });
    await press('Back');
    await press('Dictionary');
    await press('Bookmarks');

    await press('Model answers');

    expect(screen.getByText('A Rainy Day')).toBeOnTheScreen();
  });
});

test('Bookmarks lists the Word of the Day before the dictionary is downloaded', async () => {
  const { readStoredState } = await renderApp();
  const { headword } = (await readStoredState()).dailyWords.days[0].word;
  await press(new RegExp(headword));
  await press('Bookmark');
  await press('Back');
  await press('Dictionary');

  await press('Bookmarks');

  expect(screen.getByTestId('word-row')).toHaveTextContent(new RegExp(headword));
});

test('Bookmarks says so when its only word is unpublished', async () => {
  await renderApp({
    isMetered: false,
    slices: { bookmarks: buildBookmarks('word', ['gone:noun']) },
  });
  await press('Dictionary');

  await press('Bookmarks');

  expect(screen.getByText('These are no longer available')).toBeOnTheScreen();
});

test('Bookmarks offers no practice when its only word is unpublished', async () => {
  await renderApp({
    isMetered: false,
    slices: { bookmarks: buildBookmarks('word', ['gone:noun']) },
  });
  await press('Dictionary');

  await press('Bookmarks');

  expect(screen.queryByText('Practise these words')).not.toBeOnTheScreen();
});
