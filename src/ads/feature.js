import { adEventsSlice, adOverlaySlice, interstitialSlice } from './adSlices';
import { ADS_CHUNK_ID } from './createSponsorAds';
import translations from './translations.json';
import { uploadAdEvents } from './uploadAdEvents';

export const adsFeature = {
  translations,
  slices: [adEventsSlice, adOverlaySlice, interstitialSlice],
  selectRequiredChunkIds: () => [ADS_CHUNK_ID],
  syncOptional: uploadAdEvents,
};
