import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsMuted, setIsMuted } from '../../src/speaking/speakingSlices';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Column from '../../src/ui/Column';
import DoubleTapGuard from '../../src/ui/DoubleTapGuard';
import FlatPressable from '../../src/ui/FlatPressable';
import Icon from '../../src/ui/Icon';
import Notice from '../../src/ui/Notice';
import Row from '../../src/ui/Row';
import { useTheme } from '../../src/ui/theme';
import MicrophoneButton from './MicrophoneButton';
import PermissionDialog from './PermissionDialog';
import Waveform, { BAR_COUNT } from './Waveform';

const ICONS_BY_FAILURE = {
  silent: 'volume-mute',
  interrupted: 'call',
  backgrounded: 'pause-circle',
  failed: 'mic-off',
};
const MAX_LABEL_SCALE = 1.2;

const SideButton = ({ icon, label, onPress }) => {
  const { colors } = useTheme();
  return (
    <FlatPressable aria-label={label} onPress={onPress} style={styles.side}>
      <View style={[styles.disc, { backgroundColor: colors.surface, borderColor: colors.border }]}>
        <Icon name={icon} color="primary" />
      </View>
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </AppText>
    </FlatPressable>
  );
};

const LevelMeter = ({ levels, isMirrored }) => {
  const recentLevels = [...Array(BAR_COUNT).fill(0), ...levels].slice(-BAR_COUNT);
  return (
    <Waveform
      levels={isMirrored ? recentLevels.reverse() : recentLevels}
      color="accent"
      style={styles.meter}
    />
  );
};

const MicrophoneRow = ({ recording, sideAction, onMute }) => {
  const { t } = useTranslation();
  const { status, isBusy, levels } = recording;
  const failureIcon = ICONS_BY_FAILURE[status];
  return (
    <>
      {failureIcon && <Notice icon={failureIcon} message={t(`recording.failures.${status}`)} />}
      <Row gap={4} style={styles.microphoneRow}>
        {isBusy ? <LevelMeter levels={levels} /> : <SideButton {...sideAction} />}
        <Column isCentered style={styles.microphone}>
          <MicrophoneButton recording={recording} />
          <AppText
            aria-live="polite"
            variant="captionBold"
            isCentered
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >
            {t(isBusy ? `recording.progress.${status}` : 'recording.start')}
          </AppText>
        </Column>
        {isBusy ? (
          <LevelMeter levels={levels} isMirrored />
        ) : (
          <SideButton icon="mic-off-outline" label={t('recording.mute')} onPress={onMute} />
        )}
      </Row>
    </>
  );
};

/**
 * The footer of every screen that records, in each state of `recording`. `sideAction` is the
 * {icon, label, onPress} beside the microphone. A learner who cannot speak still reaches `onContinue`.
 */
const RecordingControls = ({ recording, sideAction, continueLabel, onContinue }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isMuted = useSelector(selectIsMuted);
  const hasMicrophone = !isMuted && recording.status !== 'recorded';

  const handleMute = () => {
    recording.discard();
    dispatch(setIsMuted(true));
  };

  return (
    <DoubleTapGuard key={hasMicrophone} style={styles.controls}>
      {isMuted && <Notice icon="headset" message={t('recording.muted')} />}
      {hasMicrophone ? (
        <MicrophoneRow recording={recording} sideAction={sideAction} onMute={handleMute} />
      ) : (
        <Row style={styles.buttons}>
          <Button
            tone="plain"
            icon="mic"
            label={t(isMuted ? 'recording.unmute' : 'recording.again')}
            style={styles.button}
            onPress={isMuted ? () => dispatch(setIsMuted(false)) : recording.start}
          />
          <Button
            label={continueLabel ?? t('common.continue')}
            style={styles.button}
            onPress={onContinue}
          />
        </Row>
      )}
      {['explaining', 'denied'].includes(recording.status) && (
        <PermissionDialog recording={recording} onDecline={handleMute} />
      )}
    </DoubleTapGuard>
  );
};

const styles = StyleSheet.create({
  controls: { gap: 8 },
  microphoneRow: { alignItems: 'flex-start' },
  microphone: { width: 108 },
  side: { flex: 1, alignItems: 'center', gap: 4, paddingTop: 36 },
  disc: {
    width: 48,
    height: 48,
    borderRadius: 24,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  meter: { flex: 1, marginTop: 26, gap: 1 },
  buttons: { alignItems: 'stretch' },
  button: { flex: 1, gap: 4, paddingHorizontal: 6 },
});

export default RecordingControls;
