import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { fetchLeagueWeek } from '../../api/league';
import { selectIsOnline } from '../environment/environmentSlice';
import { useRuntime } from '../runtime/RuntimeContext';
import { selectOwnerId } from '../settings/deviceSlice';
import { useIsForeground } from '../ui/useIsForeground';
import { watchLeague } from './watchLeague';

/** Fetches the week, and keeps it live only while the screen is visible. */
export const useLeagueWeek = () => {
  const { services, queryClient, createOwnerClient } = useRuntime();
  const ownerId = useSelector(selectOwnerId);
  const isOnline = useSelector(selectIsOnline);
  const isFocused = useIsFocused();
  const isLive = useIsForeground() && isFocused && isOnline;

  useEffect(() => {
    if (!isLive) return undefined;
    return watchLeague(services, ownerId, (week) =>
      queryClient.setQueryData(['league', ownerId], week),
    );
  }, [isLive, services, ownerId, queryClient]);

  return useQuery({
    queryKey: ['league', ownerId],
    queryFn: () => fetchLeagueWeek(createOwnerClient()),
    enabled: isFocused,
    networkMode: 'always',
    refetchOnReconnect: true,
  });
};
