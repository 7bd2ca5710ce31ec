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

export const createAudio = () => {
  const effectPlayers = {};
  let clipPlayer = null;

  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });

  const stopClip = () => {
    clipPlayer?.pause();
    clipPlayer?.release();
    clipPlayer = null;
  };

  const playClip = (uri, rate) => {
    stopClip();
    clipPlayer = createAudioPlayer({ uri }, PLAYER_OPTIONS);
    clipPlayer.setPlaybackRate(rate, 'high');
    clipPlayer.play();
  };

  const playEffect = (name) => {
    effectPlayers[name] ??= createAudioPlayer(EFFECT_SOURCES[name], PLAYER_OPTIONS);
    effectPlayers[name].seekTo(0);
    effectPlayers[name].play();
  };

  return { playClip, stopClip, playEffect };
};
