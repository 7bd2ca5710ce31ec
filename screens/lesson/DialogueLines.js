import { StyleSheet } from 'react-native';

import SpeakerButton from '../../src/speech/SpeakerButton';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';

const DialogueLines = ({ lines }) =>
  lines.map(({ speaker, textEn, textBn }, index) => {
    const isFirstSpeaker = speaker === lines[0].speaker;
    return (
      <Card
        key={index}
        color={isFirstSpeaker ? 'card' : 'primaryContainer'}
        style={[styles.line, isFirstSpeaker ? styles.left : styles.right]}
      >
        <Column isFilling>
          <AppText variant="captionBold" color="primary">
            {speaker}
          </AppText>
          <AppText variant="label">{textEn}</AppText>
          <AppText variant="caption" color="textSecondary">
            {textBn}
          </AppText>
        </Column>
        <SpeakerButton text={textEn} fill={null} />
      </Card>
    );
  });

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingVertical: 8, paddingRight: 2 },
  left: { marginRight: 24, borderBottomLeftRadius: 4 },
  right: { marginLeft: 24, borderBottomRightRadius: 4 },
});

export default DialogueLines;
