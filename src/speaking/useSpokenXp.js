import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useIsForeground } from '../ui/useIsForeground';
import { addSpokenXp, queueSpokenXp } from './spokenXp';

/**
 * Gives 1 XP for each distinct line that is said while the component is mounted. One attempt carries
 * them all, to save data: it is queued on `queueXp`, on leaving and on going to the background.
 */
export const useSpokenXp = (sourceId) => {
  const dispatch = useDispatch();
  const isForeground = useIsForeground();
  const lineKeys = useRef(new Set());
  const [xp, setXp] = useState(0);

  const addLine = (lineKey) => {
    if (lineKeys.current.has(lineKey)) return;
    lineKeys.current.add(lineKey);
    setXp(lineKeys.current.size);
    dispatch(addSpokenXp(sourceId));
  };

  const queueXp = () => dispatch(queueSpokenXp());

  const handleLeave = useEffectEvent(queueXp);
  useEffect(() => () => handleLeave(), [isForeground]);

  return { xp, addLine, queueXp };
};
