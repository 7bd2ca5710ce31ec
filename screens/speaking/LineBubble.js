import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../src/ui/AppText';
import CastAvatar from '../../src/ui/artwork/CastAvatar';
import Column from '../../src/ui/Column';
import IconButton from '../../src/ui/IconButton';
import Row from '../../src/ui/Row';
import SpeechBubble from '../../src/ui/SpeechBubble';

/** A line of buildPlay. The learner's own lines are on the right. */
const LineBubble = ({ line, isOwn, hasMeaning, isDisabled, playback: { playingKey, play } }) => {
  const { t } = useTranslation();
  const isPlaying = playingKey === line.utterance.key;
  return (
    <Row gap={10} style={isOwn && styles.reversed}>
      <CastAvatar name={line.role.cast} expression={isPlaying ? 'happy' : 'neutral'} size={36} />
      <SpeechBubble tailSide={isOwn ? 'right' : 'left'} style={styles.bubble}>
        <Column style={styles.texts}>
          <AppText variant="label" color={isPlaying ? 'accent' : 'text'}>
            {line.textEn}
          </AppText>
          {hasMeaning && (
            <AppText variant="caption" color="textSecondary">
              {line.textBn}
            </AppText>
          )}
        </Column>
        <IconButton
          icon="volume-high"
          color={isPlaying ? 'accent' : 'primary'}
          label={t('common.readAloud')}
          isDisabled={isDisabled}
          onPress={() => play([line.utterance])}
        />
      </SpeechBubble>
    </Row>
  );
};

const styles = StyleSheet.create({
  reversed: { flexDirection: 'row-reverse' },
  bubble: { flexDirection: 'row', alignItems: 'center', paddingVertical: 4, paddingRight: 0 },
  texts: { flexShrink: 1, paddingVertical: 2 },
});

export default LineBubble;
