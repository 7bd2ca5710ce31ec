import { isAnyOf } from '@reduxjs/toolkit';

import { toggleBookmark } from '../bookmarks/bookmarksSlice';
import { recordPaperResult } from '../papers/resultSlices';
import { practiceScoresSlice } from '../practice/practiceScoresSlice';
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
      matcher: isAnyOf(
        enqueueAttempt,
        toggleBookmark,
        recordFinishedWriting,
        recordPaperResult,
        practiceScoresSlice.actions.addScore,
      ),
      effect: (action, { dispatch }) => dispatch(awardAchievedBadges()),
    },
  ],
};
