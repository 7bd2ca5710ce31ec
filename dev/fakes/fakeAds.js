import { createSponsorAds } from '../../src/ads/createSponsorAds';

/** `outcomes.ad` is `sponsor` to show the real campaigns, or the outcome that every ad has at once. */
export const createFakeAds = (dependencies, outcomes) => {
  const sponsorAds = createSponsorAds(dependencies);
  const showAd = async (showSponsorAd) =>
    outcomes.ad === 'sponsor' ? showSponsorAd() : outcomes.ad;
  return {
    preload: sponsorAds.preload,
    showInterstitial: () => showAd(sponsorAds.showInterstitial),
    showRewarded: () => showAd(sponsorAds.showRewarded),
  };
};
