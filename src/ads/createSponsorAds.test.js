import { buildContent } from '../../test/fakes/content';
import { connectFixtureBackend } from '../../test/fakes/fixtureBackend';
import { launchPhone } from '../../test/fixturePhone';
import { closeAd, selectVisibleAd } from './adSlices';

const launchWithCampaign = async (fields) => {
  const content = buildContent();
  const backend = connectFixtureBackend({ ...content, ads: [{ ...content.ads[0], ...fields }] });
  const runtime = await launchPhone();
  await runtime.content.readChunk('ads');
  const { store } = runtime;
  store.subscribe(() => {
    if (selectVisibleAd(store.getState())) store.dispatch(closeAd({ isCompleted: true }));
  });
  return { backend, ads: runtime.ads };
};

test('a cached house ad is shown offline', async () => {
  const { backend, ads } = await launchWithCampaign();

  backend.isReachable = false;

  expect(await ads.showRewarded()).toBe('completed');
});

test("a sponsor's ad is shown only after its image is preloaded", async () => {
  const { ads } = await launchWithCampaign({ imageUrl: '/media/banner.png' });
  expect(await ads.showInterstitial()).toBe('failed');

  await ads.preload();

  expect(await ads.showInterstitial()).toBe('completed');
});

test('a campaign that has ended is not shown', async () => {
  const { ads } = await launchWithCampaign({ endsAt: '2027-01-01T00:00:00Z' });

  expect(await ads.showInterstitial()).toBe('failed');
});
