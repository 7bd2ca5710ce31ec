import { useSelector } from 'react-redux';

import { hasBangla } from '../../utils/text';
import { pickVoice } from './voices';
import { selectVoices } from './voicesSlice';

/** A text with any Bangla in it needs a Bangla voice, unless `language` says which part matters. */
export const useCanReadAloud = ({
  text,
  audioUrl,
  language = hasBangla(text) ? 'bn' : 'en',
  isLocalOnly,
}) => {
  const hasVoice = useSelector((state) =>
    Boolean(pickVoice(selectVoices(state), language, { isLocalOnly })),
  );
  return hasVoice || Boolean(audioUrl);
};
