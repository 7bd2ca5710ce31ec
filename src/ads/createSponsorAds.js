import { ADS_CHUNK_ID } from '../content/chunkIds';
import { enqueueAdEvent } from '../reports/reportsSlice';
import { selectIsSubscriber } from '../subscription/subscriptionSlice';
import { isCampaignRunning, pickCampaign } from './campaigns';

/** The production `Ads`: campaigns from Moyna's own server, shown only once they are on the phone. */
export const createSponsorAds = ({
  store,
  content,
  visibleAd,
  services: { apiUrl, mediaCache },
}) => {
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

    const { isCompleted, isClicked } = await new Promise((onClose) =>
      visibleAd.setValue({ campaign, format, onClose }),
    );
    visibleAd.setValue(null);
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
