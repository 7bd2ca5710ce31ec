import { selectIsSubscriber } from '../subscription/subscriptionSlice';
import { enqueueAdEvent, openAd } from './adSlices';
import { isCampaignRunning, pickCampaign } from './campaigns';

export const ADS_CHUNK_ID = 'ads';

/** Resolves to the {isCompleted, isClicked} with which the visible ad is closed. */
const waitUntilClosed = (store) =>
  new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      const { outcome } = store.getState().adOverlay;
      if (!outcome) return;
      unsubscribe();
      resolve(outcome);
    });
  });

/** The production `Ads`: campaigns from Moyna's own server, shown only once they are on the phone. */
export const createSponsorAds = ({ store, content, apiUrl, mediaCache }) => {
  const listRunningCampaigns = async () => {
    const campaigns = content.isCached(ADS_CHUNK_ID) ? await content.readChunk(ADS_CHUNK_ID) : [];
    return campaigns.filter((campaign) => isCampaignRunning(campaign, Date.now()));
  };

  /** Caches one more campaign image per call, which spreads the data cost. */
  const preload = async () => {
    if (selectIsSubscriber(store.getState())) return;
    const campaigns = await listRunningCampaigns();
    const uncachedCampaigns = campaigns.filter(
      ({ imageUrl }) => imageUrl && !mediaCache.findFileUri(apiUrl + imageUrl),
    );
    const campaign = pickCampaign(uncachedCampaigns, Math.random());
    if (campaign) await mediaCache.downloadFile(apiUrl + campaign.imageUrl).catch(() => {});
  };

  const showAd = async (format) => {
    const campaigns = (await listRunningCampaigns().catch(() => []))
      .map((campaign) => ({
        ...campaign,
        imageUri: campaign.imageUrl && mediaCache.findFileUri(apiUrl + campaign.imageUrl),
      }))
      .filter(({ imageUrl, imageUri }) => !imageUrl || imageUri);
    const campaign = pickCampaign(campaigns, Math.random());
    if (!campaign) return 'failed';

    const pendingOutcome = waitUntilClosed(store);
    store.dispatch(openAd({ campaign, format }));
    const { isCompleted, isClicked } = await pendingOutcome;
    store.dispatch(
      enqueueAdEvent({
        campaignId: campaign.id,
        impressionCount: 1,
        clickCount: isClicked ? 1 : 0,
      }),
    );
    return isCompleted ? 'completed' : 'dismissed';
  };

  // Both resolve to `completed`, `dismissed` or `failed`, and never reject.
  return {
    preload,
    showInterstitial: () => showAd('interstitial'),
    showRewarded: () => showAd('rewarded'),
  };
};
