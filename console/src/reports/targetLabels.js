import { mapValues, omit, upperFirst } from 'lodash-es';

import { ITEM_KINDS } from '../kinds';

// The app reports a campaign as "ad".
const reportedKinds = omit(ITEM_KINDS, 'ad_campaign');

export const TARGET_LABELS = {
  exercise: 'Exercise',
  teacher_reply: 'Teacher reply',
  display_name: 'League name',
  ad: 'Ad',
  ...mapValues(reportedKinds, ({ noun }) => upperFirst(noun)),
  word: 'Dictionary entry',
};
