import { isAnyOf } from '@reduxjs/toolkit';

import { toggleBookmark } from '../bookmarks/bookmarksSlice';
import { enqueueAttempt } from '../progress/progressSlice';
import { recordFinishedWriting } from '../writing/finishedWritingsSlice';
import { awardAchievedBadges } from './awardAchievedBadges';
import { badgesSlice } from './badgesSlice';
import translations from './translations.json';

export const badgesFeature = {
  translations,
  slices: [badgesSlice],
  listeners: [
    {
      matcher: isAnyOf(enqueueAttempt, toggleBookmark, recordFinishedWriting),
      effect: (action, { dispatch }) => dispatch(awardAchievedBadges()),
    },
  ],
};
