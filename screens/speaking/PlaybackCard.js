import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../src/ui/AppText';
import Chip from '../../src/ui/Chip';
import IconButton from '../../src/ui/IconButton';
import Row from '../../src/ui/Row';
import RowGroup from '../../src/ui/RowGroup';
import TextButton from '../../src/ui/TextButton';
import Waveform from './Waveform';

const SLOW_RATE = 0.7;

/** Plays the `model` utterance, if there is one, and the learner's recording, alone or back to back. */
const PlaybackCard = ({ model, recording, playback: { playingKey, play, stop } }) => {
  const { t } = useTranslation();
  const hasRecording = recording.status === 'recorded';
  const modelUtterance = { ...model, key: 'model' };
  const ownUtterance = { fileUri: recording.uri, key: 'recording' };

  const renderButton = (utterance, props) => {
    const isPlaying = playingKey === utterance.key;
    return (
      <IconButton
        {...props}
        icon={isPlaying ? 'stop' : props.icon}
        isDisabled={recording.isBusy}
        onPress={isPlaying ? stop : () => play([utterance])}
      />
    );
  };

  return (
    <RowGroup>
      {model && (
        <Row gap={10} style={styles.row}>
          {renderButton(modelUtterance, {
            icon: 'volume-high',
            label: t('sayIt.playModel'),
            color: 'onPrimary',
            fill: 'primary',
          })}
          <AppText variant="label" style={styles.filling}>
            {t('sayIt.model')}
          </AppText>
          <Chip
            icon="speedometer-outline"
            iconColor={playingKey === 'slow' ? 'onPrimary' : 'primary'}
            label={t('sayIt.slow')}
            isSelected={playingKey === 'slow'}
            disabled={recording.isBusy}
            onPress={() => play([{ ...model, key: 'slow', rate: SLOW_RATE }])}
          />
        </Row>
      )}
      {hasRecording && (
        <Row gap={10} style={styles.row}>
          {renderButton(ownUtterance, {
            icon: 'play',
            label: t('sayIt.playRecording'),
            color: 'primary',
            fill: 'primaryContainer',
          })}
          <AppText variant="label">{t('sayIt.you')}</AppText>
          <Waveform levels={recording.levels} style={styles.waveform} />
        </Row>
      )}
      {model && hasRecording && (
        <TextButton
          icon="swap-vertical"
          label={t('sayIt.playBoth')}
          onPress={() => play([modelUtterance, ownUtterance])}
        />
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: 12, paddingVertical: 7 },
  filling: { flex: 1 },
  waveform: { flex: 1, marginHorizontal: 4 },
});

export default PlaybackCard;
