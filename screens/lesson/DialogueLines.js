import { StyleSheet } from 'react-native';

import { mapDialogueFaces } from '../../src/player/speakers';
import SayItButton from '../../src/speaking/SayItButton';
import SpeakerButton from '../../src/speech/SpeakerButton';
import AppText from '../../src/ui/AppText';
import CastAvatar from '../../src/ui/artwork/CastAvatar';
import Column from '../../src/ui/Column';
import Row from '../../src/ui/Row';
import SpeechBubble from '../../src/ui/SpeechBubble';

const DialogueLines = ({ lines, hasSayIt }) => {
  const faces = mapDialogueFaces(lines);
  return lines.map(({ speaker, textEn, textBn }, index) => {
    const isFirstSpeaker = speaker === lines[0].speaker;
    return (
      <Row key={index} gap={12} style={!isFirstSpeaker && styles.reversed}>
        <CastAvatar name={faces.get(speaker)} size={44} />
        <SpeechBubble tailSide={isFirstSpeaker ? 'left' : 'right'} style={styles.bubble}>
          <Column isFilling>
            <AppText variant="captionBold" color={isFirstSpeaker ? 'primary' : 'accent'}>
              {speaker}
            </AppText>
            <AppText variant="label">{textEn}</AppText>
            <AppText variant="caption" color="textSecondary">
              {textBn}
            </AppText>
          </Column>
          <Column>
            <SpeakerButton text={textEn} fill={null} />
            {hasSayIt && <SayItButton text={textEn} meaningBn={textBn} fill={null} />}
          </Column>
        </SpeechBubble>
      </Row>
    );
  });
};

const styles = StyleSheet.create({
  reversed: { flexDirection: 'row-reverse' },
  bubble: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingRight: 2,
  },
});

export default DialogueLines;
