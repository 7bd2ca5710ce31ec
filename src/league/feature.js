import { receiveAttemptResults } from '../progress/progressSlice';
import { leagueSlice } from './leagueSlice';
import translations from './translations.json';

export const leagueFeature = {
  translations,
  listeners: [
    {
      actionCreator: receiveAttemptResults,
      effect: (action, { extra }) => extra.queryClient.invalidateQueries({ queryKey: ['league'] }),
    },
  ],
  slices: [leagueSlice],
};
