import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../ui/ToastProvider';
import { useReadAloud } from './useReadAloud';

/**
 * Plays utterances one after another. An utterance is the options of `readAloud.play` and a `key`,
 * which is `playingKey` while it plays. Playback stops when the component unmounts.
 */
export const usePlayback = () => {
  const { t } = useTranslation();
  const readAloud = useReadAloud();
  const showToast = useToast();
  const [playingKey, setPlayingKey] = useState(null);
  const isPlaying = useRef(false);

  useEffect(() => () => void (isPlaying.current && readAloud.stop()), [readAloud]);

  const play = async (utterances, onFinish) => {
    const [{ key, ...utterance }, ...laterUtterances] = utterances;
    const handleEnd = ({ isComplete }) => {
      isPlaying.current = false;
      setPlayingKey(null);
      if (isComplete && laterUtterances.length > 0) play(laterUtterances, onFinish);
      else if (isComplete) onFinish?.();
    };
    const playback = readAloud.play({ ...utterance, onEnd: handleEnd });
    isPlaying.current = true;
    setPlayingKey(key);
    if (await playback) return;
    handleEnd({ isComplete: false });
    showToast(t('speech.noAudio'));
  };

  return { playingKey, play, stop: readAloud.stop };
};
