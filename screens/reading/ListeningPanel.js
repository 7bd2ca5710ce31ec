import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Card from '../../src/ui/Card';
import Chip from '../../src/ui/Chip';
import Column from '../../src/ui/Column';
import Mascot from '../../src/ui/Mascot';
import ProgressBar from '../../src/ui/ProgressBar';
import Row from '../../src/ui/Row';

/** Plays a reading with its text hidden. */
const ListeningPanel = ({ playback, header }) => {
  const { t } = useTranslation();
  const { isPlaying, isSlow, hasFinished, position, sentenceCount } = playback;
  const heardCount = hasFinished ? sentenceCount : position;
  const positionText = t('reading.sentence', {
    number: Math.min(heardCount + 1, sentenceCount),
    total: sentenceCount,
  });
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {header}
      <Card color="card" style={styles.card}>
        <Row gap={12}>
          <Mascot pose={hasFinished ? 'done' : 'listening'} size={84} hasDisc />
          <Column isFilling>
            <AppText variant="label">
              {t(hasFinished ? 'reading.listenDone' : 'reading.listenHint')}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {positionText}
            </AppText>
          </Column>
        </Row>
        <ProgressBar progress={heardCount / sentenceCount} label={positionText} />
        <Button
          tone="highlight"
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'reading.pause' : 'common.readAloud')}
          onPress={playback.toggle}
        />
        <Row isWrapping isSpread>
          <Chip
            role="button"
            icon="play-skip-back"
            label={t('reading.previous')}
            onPress={playback.playPrevious}
          />
          <Chip
            role="switch"
            aria-checked={isSlow}
            aria-label={t('reading.slow')}
            picture="snail"
            label={t('reading.slow')}
            isSelected={isSlow}
            onPress={playback.toggleSlow}
          />
        </Row>
      </Card>
    </ScrollView>
  );
};

const styles = StyleSheet.create({ content: { gap: 12, paddingBottom: 8 }, card: { gap: 14 } });

export default ListeningPanel;
