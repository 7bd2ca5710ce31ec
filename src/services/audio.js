import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

const EFFECT_SOURCES = {
  correct: require('../../assets/sounds/correct.mp3'),
  wrong: require('../../assets/sounds/wrong.mp3'),
  complete: require('../../assets/sounds/complete.mp3'),
  pair: require('../../assets/sounds/pair.mp3'),
  run: require('../../assets/sounds/run.mp3'),
  goal: require('../../assets/sounds/goal.mp3'),
  streak: require('../../assets/sounds/streak.mp3'),
};

// On iOS a player that ends would otherwise deactivate the audio session that speech is using.
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

// setAudioModeAsync resets each field that it is not given. While iOS allows recording, it plays
// through the earpiece.
export const setAudioMode = ({ allowsRecording }) =>
  setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    allowsRecording,
  });

export const createAudio = () => {
  const effectPlayers = {};
  let clipPlayer = null;

  setAudioMode({ allowsRecording: false });

  const stopClip = () => {
    clipPlayer?.pause();
    clipPlayer?.release();
    clipPlayer = null;
  };

  /** Resolves when the clip has played to its end, and never if it is stopped. */
  const playClip = (uri, rate) => {
    stopClip();
    clipPlayer = createAudioPlayer({ uri }, PLAYER_OPTIONS);
    clipPlayer.setPlaybackRate(rate, 'high');
    clipPlayer.play();
    return new Promise((resolve) => {
      clipPlayer.addListener(
        'playbackStatusUpdate',
        ({ didJustFinish }) => didJustFinish && resolve(),
      );
    });
  };

  const playEffect = (name) => {
    effectPlayers[name] ??= createAudioPlayer(EFFECT_SOURCES[name], PLAYER_OPTIONS);
    effectPlayers[name].seekTo(0);
    effectPlayers[name].play();
  };

  return { playClip, stopClip, playEffect };
};
