import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../ui/IconButton';
import { useCanReadAloud } from './useCanReadAloud';
import { useReadAloud } from './useReadAloud';

const STOPPABLE_TEXT_LENGTH = 200;

/** Renders nothing when the phone has no voice for the text's language and there is no clip. */
const SpeakerButton = ({ text, audioUrl, language, isLocalOnly, ...props }) => {
  const { t } = useTranslation();
  const readAloud = useReadAloud();
  const [playingText, setPlayingText] = useState(null);
  if (!useCanReadAloud({ text, audioUrl, language, isLocalOnly })) return null;

  const isStoppable = playingText === text && text.length > STOPPABLE_TEXT_LENGTH;

  const handlePlay = () => {
    readAloud.play({ text, audioUrl, isLocalOnly, onEnd: () => setPlayingText(null) });
    setPlayingText(text);
  };

  return (
    <IconButton
      icon={isStoppable ? 'stop' : 'volume-high'}
      color="primary"
      fill="primaryContainer"
      label={t(isStoppable ? 'common.stopReading' : 'common.readAloud')}
      onPress={isStoppable ? readAloud.stop : handlePlay}
      {...props}
    />
  );
};

export default SpeakerButton;
