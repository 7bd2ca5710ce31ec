import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { earnPracticeXp } from '../progress/earnXp';
import { useIsForeground } from '../ui/useIsForeground';
import { recordSpokenLine } from './speakingSlices';

/**
 * Gives 1 XP for each distinct line that is said while the component is mounted. One attempt carries
 * them all, to save data: it is queued on `queueXp`, on leaving and on going to the background.
 */
export const useSpokenXp = (sourceId) => {
  const dispatch = useDispatch();
  const isForeground = useIsForeground();
  const lineKeys = useRef(new Set());
  const queuedCount = useRef(0);
  const [xp, setXp] = useState(0);

  const addLine = (lineKey) => {
    if (lineKeys.current.has(lineKey)) return;
    lineKeys.current.add(lineKey);
    setXp(lineKeys.current.size);
    dispatch(recordSpokenLine());
  };

  const queueXp = () => {
    const correct = lineKeys.current.size - queuedCount.current;
    queuedCount.current = lineKeys.current.size;
    dispatch(earnPracticeXp({ sourceId, correct }));
  };

  const handleLeave = useEffectEvent(queueXp);
  useEffect(() => () => handleLeave(), [isForeground]);

  return { xp, addLine, queueXp };
};
