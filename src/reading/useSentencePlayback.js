import { useState } from 'react';

import { usePlayback } from '../speech/usePlayback';

const SLOW_RATE = 0.75;

/**
 * Reads the English sentences of `blocks` aloud. A stop keeps the position, so `toggle` resumes with
 * the interrupted sentence. `playingIndex` is a sentence's `index`, or null. `isLocalOnly`
 * excludes the voices that send their text to a server.
 */
export const useSentencePlayback = (blocks, { isLocalOnly } = {}) => {
  const { playingKey, play, stop } = usePlayback();
  const [lastPosition, setLastPosition] = useState(0);
  const [isSlow, setIsSlow] = useState(false);
  const [hasFinished, setHasFinished] = useState(false);
  const sentences = blocks
    .flatMap((block) => block.sentences)
    .filter(({ text }) => /[A-Za-z]/.test(text));
  const isPlaying = playingKey !== null;
  if (isPlaying && playingKey !== lastPosition) setLastPosition(playingKey);

  const handleFinish = () => {
    setLastPosition(0);
    setHasFinished(true);
  };

  const playFrom = (startPosition, isSlowRate = isSlow) => {
    const rate = isSlowRate ? SLOW_RATE : 1;
    const utterances = sentences.map(({ text }, position) => ({
      key: position,
      text,
      rate,
      isLocalOnly,
    }));
    setHasFinished(false);
    play(utterances.slice(Math.max(0, startPosition)), handleFinish);
  };

  return {
    isPlaying,
    isSlow,
    isLocalOnly,
    hasFinished,
    position: lastPosition,
    sentenceCount: sentences.length,
    playingIndex: isPlaying ? sentences[playingKey].index : null,
    toggle: () => (isPlaying ? stop() : playFrom(lastPosition)),
    playPrevious: () => playFrom(lastPosition - 1),
    toggleSlow: () => {
      setIsSlow(!isSlow);
      if (isPlaying) playFrom(lastPosition, !isSlow);
    },
  };
};
