import translations from './translations.json';

export const leagueFeature = {
  translations,
  syncAccount: ({ queryClient }) => void queryClient.invalidateQueries({ queryKey: ['league'] }),
};
