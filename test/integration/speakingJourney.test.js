import { launchChromium } from '../../dev/browser/launchChromium';
import { exportPreview } from '../../dev/screenshots/exportPreview';
import { openPreview } from '../../dev/screenshots/openPreview';
import { startRealServer } from './realServer';

const OWN_LINE_COUNT = 4;

let server;
let browser;
beforeAll(async () => {
  exportPreview({ stdio: 'pipe' });
  [server, browser] = await Promise.all([startRealServer(), launchChromium()]);
}, 900_000);
afterAll(() => Promise.all([browser.close(), server.close()]));

// This runs in the page. It lists the length of each file that plays to its end.
const observePlayback = () => {
  const play = HTMLMediaElement.prototype.play;
  window.playedSeconds = [];
  const handleEnd = (event) => window.playedSeconds.push(event.target.currentTime);
  HTMLMediaElement.prototype.play = function playAndObserve() {
    this.addEventListener('ended', handleEnd, { capture: true });
    return play.call(this);
  };
};

test('on screen, a guest downloads a pack, goes offline, records, plays back, finishes a role-play and earns its XP', async () => {
  const variant = { language: 'en', theme: 'light', viewport: { width: 360, height: 780 } };
  const preview = await openPreview({ browser, apiPort: new URL(server.apiUrl).port, variant });
  const { launch, press, waitForText, setNetwork, page } = preview;
  const waitForPlayback = (count) =>
    page.waitForFunction(`window.playedSeconds.length === ${count}`);
  await page.addInitScript(observePlayback);
  await page.context().grantPermissions(['microphone']);
  await launch();
  for (const label of ['Start', 'Continue', 'Continue as guest', 'Speak']) await press(label);
  for (const label of ['See and search all packs', 'At immigration', 'Download the audio'])
    await press(label);
  await waitForText('The audio is on this phone');

  await setNetwork('offline');
  await press('Listen and repeat');
  await waitForPlayback(1);
  await press('Tap and speak');
  await press('Play both');
  await waitForPlayback(3);
  const [, modelSeconds, recordingSeconds] = await page.evaluate('window.playedSeconds');
  for (const label of ['Close', 'Role-play', 'Start']) await press(label);
  for (let index = 0; index < OWN_LINE_COUNT; index += 1) {
    await press('Tap and speak');
    await waitForText('Say it again');
    await press('Continue');
  }
  await waitForText('+4 XP');
  for (const label of ['Done', 'Back', 'Back', 'Back', 'Back']) await press(label);

  expect(modelSeconds).toBeGreaterThan(1);
  expect(recordingSeconds).toBeGreaterThan(2);
  expect(
    await page
      .getByText(/^\d+ \/ \d+ XP$/)
      .first()
      .innerText(),
  ).toBe('5 / 20 XP');
}, 600_000);
