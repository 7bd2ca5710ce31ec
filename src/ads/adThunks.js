import { grantRewardedHeart } from '../hearts/heartsSlice';
import { selectIsSubscriber } from '../subscription/subscriptionSlice';
import { resetLessonsSinceAdCount } from './adSlices';

const LESSONS_PER_INTERSTITIAL = 2;

export const showInterstitialIfDue =
  () =>
  async (dispatch, getState, { ads }) => {
    const state = getState();
    if (state.interstitial.lessonsSinceAdCount < LESSONS_PER_INTERSTITIAL) return;
    dispatch(resetLessonsSinceAdCount());
    if (!selectIsSubscriber(state)) await ads.showInterstitial();
  };

/** Resolves to `completed`, which earns a heart, `dismissed` or `failed`. */
export const showRewardedAd =
  () =>
  async (dispatch, getState, { ads }) => {
    const outcome = await ads.showRewarded();
    if (outcome === 'completed') dispatch(grantRewardedHeart(Date.now()));
    return outcome;
  };
