import { createSelector } from '@reduxjs/toolkit';

import { selectResults } from '../progress/progressSelectors';
import { findCurrentUnitId, getSectionNumber, UNIT_COUNT } from './courseRules';

export const selectCurrentUnitId = createSelector([selectResults], findCurrentUnitId);

export const selectCurrentSectionNumber = (state) =>
  getSectionNumber(Math.min(UNIT_COUNT, selectCurrentUnitId(state)));
