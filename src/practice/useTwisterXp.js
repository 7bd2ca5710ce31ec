import { useEffect, useEffectEvent, useRef } from 'react';
import { useDispatch } from 'react-redux';

import { earnPracticeXp } from '../progress/earnXp';

/** Gives 1 XP for each line of a twister that has been run through, once a visit: at the end, or on leaving. */
export const useTwisterXp = (twisterId, { status, completedLineCount }) => {
  const dispatch = useDispatch();
  const paidLineCount = useRef(0);

  const payLines = useEffectEvent(() => {
    const correct = completedLineCount - paidLineCount.current;
    paidLineCount.current = completedLineCount;
    dispatch(earnPracticeXp({ sourceId: `twister/${twisterId}`, correct }));
  });

  useEffect(() => {
    if (status === 'finished') payLines();
  }, [status]);

  useEffect(() => () => payLines(), []);
};
