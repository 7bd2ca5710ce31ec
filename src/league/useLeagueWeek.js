import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { fetchLeagueWeek } from '../../api/league';
import { useDependency } from '../dependencies/useDependency';
import { selectIsOnline } from '../environment/environmentSlice';
import { selectOwnerId } from '../owner/ownerSlice';
import { useIsForeground } from '../ui/useIsForeground';
import { selectHiddenNames } from './leagueSlice';
import { watchLeague } from './watchLeague';

const hideNames = (week, hiddenNames) => ({
  ...week,
  entries: week.entries.map((entry) =>
    hiddenNames.includes(entry.displayName) && !entry.isCurrentUser
      ? { ...entry, displayName: '' }
      : entry,
  ),
});

/** Fetches the week, and keeps it live only while the screen is visible. */
export const useLeagueWeek = () => {
  const apiUrl = useDependency('apiUrl');
  const tokenStore = useDependency('tokenStore');
  const createOwnerClient = useDependency('createOwnerClient');
  const queryClient = useQueryClient();
  const ownerId = useSelector(selectOwnerId);
  const isOnline = useSelector(selectIsOnline);
  const hiddenNames = useSelector(selectHiddenNames);
  const isFocused = useIsFocused();
  const isLive = useIsForeground() && isFocused && isOnline;

  useEffect(() => {
    if (!isLive) return undefined;
    return watchLeague({ apiUrl, tokenStore }, ownerId, (week) =>
      queryClient.setQueryData(['league', ownerId], week),
    );
  }, [isLive, apiUrl, tokenStore, ownerId, queryClient]);

  return useQuery({
    queryKey: ['league', ownerId],
    queryFn: () => fetchLeagueWeek(createOwnerClient()),
    select: (week) => hideNames(week, hiddenNames),
    enabled: isFocused,
    networkMode: 'always',
    refetchOnReconnect: true,
  });
};
