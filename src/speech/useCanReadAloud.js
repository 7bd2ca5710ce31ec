import { useSyncExternalStore } from 'react';

import { hasBangla } from '../../utils/text';
import { useRuntime } from '../runtime/RuntimeContext';
import { pickVoice } from './voices';

/** A text with any Bangla in it needs a Bangla voice, unless `language` says which part matters. */
export const useCanReadAloud = ({ text, audioUrl, language = hasBangla(text) ? 'bn' : 'en' }) => {
  const { voices } = useRuntime().readAloud;
  const hasVoice = useSyncExternalStore(voices.subscribe, () =>
    Boolean(pickVoice(voices.getValue(), language)),
  );
  return hasVoice || Boolean(audioUrl);
};
