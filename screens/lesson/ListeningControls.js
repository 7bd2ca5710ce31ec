import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useReadAloud } from '../../src/speech/useReadAloud';
import AppText from '../../src/ui/AppText';
import Icon from '../../src/ui/Icon';
import RaisedPressable from '../../src/ui/RaisedPressable';
import Row from '../../src/ui/Row';

const SLOW_RATE = 0.75;

/** Plays on mount. `onFailure` runs when there is neither a clip nor a voice. */
const ListeningControls = ({ text, audioUrl, onFailure }) => {
  const { t } = useTranslation();
  const readAloud = useReadAloud();

  const playAudio = async (rate) => {
    if (!(await readAloud.play({ text, audioUrl, rate }))) onFailure();
  };

  const playOnMount = useEffectEvent(() => playAudio(1));
  useEffect(() => void playOnMount(), []);

  return (
    <Row style={styles.buttons}>
      <RaisedPressable
        tone="primary"
        aria-label={t('player.replay')}
        style={styles.playButton}
        onPress={() => playAudio(1)}
      >
        <Icon name="volume-high" size={32} color="onPrimary" />
      </RaisedPressable>
      <RaisedPressable
        aria-label={t('player.playSlowly')}
        style={styles.slowButton}
        onPress={() => playAudio(SLOW_RATE)}
      >
        <Icon name="volume-low" size={20} color="primary" />
        <AppText variant="captionBold" color="primary" allowFontScaling={false}>
          {t('player.slowRate')}
        </AppText>
      </RaisedPressable>
    </Row>
  );
};

const styles = StyleSheet.create({
  buttons: { marginHorizontal: -4 },
  playButton: { width: 60, minHeight: 60, alignItems: 'center' },
  slowButton: { width: 52, minHeight: 60, alignItems: 'center' },
});

export default ListeningControls;
