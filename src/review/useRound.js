import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useSelector, useStore } from 'react-redux';

import { selectContentRevision } from '../content/contentSlices';
import { useDependency } from '../dependencies/useDependency';
import { loadDailyRound, loadListRound } from './loadRound';
import { selectDailyQueue } from './reviewSelectors';

/**
 * The query of the next round of `listName`, or of daily review without one.
 * The round is built again whenever its screen returns or its cards change.
 */
export const useRound = (listName) => {
  const dependencies = {
    store: useStore(),
    content: useDependency('content'),
    dictionary: useDependency('dictionary'),
  };
  const isFocused = useIsFocused();
  const queue = useSelector(selectDailyQueue);
  const contentRevision = useSelector(selectContentRevision);
  const chosenListName = useSelector((state) => state.settings.reviewListName);
  return useQuery({
    queryKey: ['review', listName, queue, chosenListName, contentRevision],
    queryFn: () =>
      listName ? loadListRound(dependencies, listName) : loadDailyRound(dependencies),
    enabled: isFocused,
    networkMode: 'always',
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
};
