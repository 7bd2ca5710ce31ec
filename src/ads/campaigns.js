import { sumValues } from '../../utils/arrays';

export const isCampaignRunning = ({ startsAt, endsAt }, nowMs) =>
  (!startsAt || Date.parse(startsAt) <= nowMs) && (!endsAt || nowMs < Date.parse(endsAt));

/** Picks a campaign with a probability proportional to its weight; `randomValue` is in [0, 1). */
export const pickCampaign = (campaigns, randomValue) => {
  let remainingWeight = randomValue * sumValues(campaigns.map(({ weight }) => weight));
  return campaigns.find(({ weight }) => {
    remainingWeight -= weight;
    return remainingWeight < 0;
  });
};
