import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useStore } from 'react-redux';

import { recordVisit } from './dictionarySlice';
import { sampleEntries } from './search';

const RANDOM_ENTRY_COUNT = 20;

/** A visit starts when the Dictionary tab is selected, so returning from an entry keeps the list. */
export const useRandomEntries = (index) => {
  const store = useStore();
  const isFocused = useIsFocused();
  const isCurrentTab = useNavigationState(
    ({ routes, index: tabIndex }) => routes[tabIndex].name === 'Dictionary',
  );
  // useNavigationState misses a tab that is opened through its parent's params, as Home's tile does.
  const isTabSelected = isFocused || isCurrentTab;

  const entries = useMemo(
    () =>
      isTabSelected
        ? sampleEntries(index, {
            count: RANDOM_ENTRY_COUNT,
            excludedIds: store.getState().dictionary.recentVisits.flat(),
          })
        : [],
    [index, isTabSelected, store],
  );

  useEffect(() => {
    if (entries.length > 0) store.dispatch(recordVisit(entries.map(({ id }) => id)));
  }, [entries, store]);

  return entries;
};
