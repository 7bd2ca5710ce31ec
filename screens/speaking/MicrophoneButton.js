import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SAMPLE_INTERVAL_MS } from '../../src/speaking/silence';
import { DOUBLE_TAP_MS } from '../../src/ui/DoubleTapGuard';
import Icon from '../../src/ui/Icon';
import RaisedPressable from '../../src/ui/RaisedPressable';
import { useTheme } from '../../src/ui/theme';

const SIZE = 72;
const HALO_SIZE = 88;

const MicrophoneButton = ({ recording: { status, isBusy, levels, start, stop } }) => {
  const { t } = useTranslation();
  const { colors, isMotionReduced } = useTheme();
  const isRecording = status === 'recording';
  const isWaiting = isBusy && !isRecording;
  const level = isRecording && !isMotionReduced ? (levels.at(-1) ?? 0) : 0;
  const haloStyle = {
    backgroundColor: isRecording ? colors.errorContainer : colors.primaryContainer,
    transform: [{ scale: 1 + level ** 2 / 4 }],
  };

  const handlePress = () => {
    if (!isRecording) start();
    else if (levels.length * SAMPLE_INTERVAL_MS > DOUBLE_TAP_MS) stop();
  };

  return (
    <View style={styles.frame}>
      <View style={[styles.halo, haloStyle]} />
      <RaisedPressable
        tone={isRecording ? 'danger' : 'primary'}
        aria-label={t(isRecording ? 'recording.stop' : 'recording.start')}
        aria-busy={isWaiting}
        disabled={isWaiting}
        onPress={handlePress}
        style={styles.button}
      >
        {isWaiting ? (
          <ActivityIndicator color={colors.onPrimary} />
        ) : (
          <Icon name={isRecording ? 'stop' : 'mic'} size={34} color="onPrimary" />
        )}
      </RaisedPressable>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { width: HALO_SIZE, height: HALO_SIZE, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', width: HALO_SIZE, height: HALO_SIZE, borderRadius: HALO_SIZE },
  button: { width: SIZE, height: SIZE, borderRadius: SIZE, alignItems: 'center' },
});

export default MicrophoneButton;
