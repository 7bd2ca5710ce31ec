import { useTranslation } from 'react-i18next';

import { useCanReadAloud } from '../../src/speech/useCanReadAloud';
import IconButton from '../../src/ui/IconButton';

/** Starts and pauses a `playback` from useSentencePlayback. Without an English voice it renders nothing. */
const PlayButton = ({ playback: { isPlaying, isLocalOnly, toggle } }) => {
  const { t } = useTranslation();
  return (
    useCanReadAloud({ language: 'en', isLocalOnly }) && (
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        color="onPrimary"
        fill="primary"
        label={t(isPlaying ? 'reading.pause' : 'common.readAloud')}
        onPress={toggle}
      />
    )
  );
};

export default PlayButton;
