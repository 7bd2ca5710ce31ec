import LottieView from 'lottie-react-native';
import { StyleSheet, View } from 'react-native';

import confettiAnimation from '../../assets/animations/confetti.json';
import { useTheme } from './theme';

const Confetti = () =>
  useTheme().isMotionReduced ? null : (
    <View aria-hidden style={styles.overlay}>
      <LottieView
        source={confettiAnimation}
        autoPlay
        loop={false}
        resizeMode="cover"
        style={styles.animation}
      />
    </View>
  );

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    aspectRatio: 1,
    pointerEvents: 'none',
  },
  animation: { width: '100%', height: '100%' },
});

export default Confetti;
