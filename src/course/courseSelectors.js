import { createSelector } from '@reduxjs/toolkit';

import { selectResults } from '../progress/progressSelectors';
import { findCurrentUnitId } from './courseRules';

export const selectCurrentUnitId = createSelector([selectResults], findCurrentUnitId);
