import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useReadAloud } from '../../src/speech/useReadAloud';
import AppText from '../../src/ui/AppText';
import Column from '../../src/ui/Column';
import Icon from '../../src/ui/Icon';
import RaisedPressable from '../../src/ui/RaisedPressable';
import Row from '../../src/ui/Row';
import TextButton from '../../src/ui/TextButton';

const SLOW_RATE = 0.75;

const ListeningControls = ({ text, audioUrl, onListeningOff }) => {
  const { t } = useTranslation();
  const readAloud = useReadAloud();

  const playAudio = async (rate) => {
    if (!(await readAloud.play({ text, audioUrl, rate }))) onListeningOff();
  };

  const playOnMount = useEffectEvent(() => playAudio(1));
  useEffect(() => void playOnMount(), []);

  return (
    <Column gap={4} isCentered>
      <Row gap={16} style={styles.buttons}>
        <RaisedPressable
          tone="primary"
          aria-label={t('player.replay')}
          style={styles.playButton}
          onPress={() => playAudio(1)}
        >
          <Icon name="volume-high" size={46} color="onPrimary" />
        </RaisedPressable>
        <RaisedPressable
          aria-label={t('player.playSlowly')}
          style={styles.slowButton}
          onPress={() => playAudio(SLOW_RATE)}
        >
          <Icon name="volume-low" size={24} color="primary" />
          <AppText variant="captionBold" color="primary">
            {t('player.slowRate')}
          </AppText>
        </RaisedPressable>
      </Row>
      <TextButton label={t('player.cannotListen')} color="textSecondary" onPress={onListeningOff} />
    </Column>
  );
};

const styles = StyleSheet.create({
  buttons: { alignItems: 'flex-end' },
  playButton: { width: 104, minHeight: 104, alignItems: 'center', borderRadius: 28 },
  slowButton: { minWidth: 72, minHeight: 72, alignItems: 'center', borderRadius: 22 },
});

export default ListeningControls;
