import { useStore } from 'react-redux';

import { hasBangla } from '../../utils/text';
import { EMPTY_GAP_OPTION } from '../exercises/types/fill';
import { useReadAloud } from '../speech/useReadAloud';

/** Returns a function that speaks a tapped option if it is English and sound is on. */
export const useSpeakOption = () => {
  const store = useStore();
  const readAloud = useReadAloud();
  return (text) => {
    if (store.getState().settings.isSoundOn && !hasBangla(text) && text !== EMPTY_GAP_OPTION)
      readAloud.play({ text });
  };
};
