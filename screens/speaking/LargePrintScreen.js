import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import PronunciationText from '../../src/speaking/PronunciationText';
import { getPronunciation } from '../../src/speaking/speakingChunks';
import SpeakerButton from '../../src/speech/SpeakerButton';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import { fitFontSize } from '../../src/ui/fitFontSize';
import Header from '../../src/ui/Header';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';

const HORIZONTAL_INSET = 68;
const MAX_FONT_SIZE = 56;
const MAX_SHORT_TEXT_LENGTH = 40;

const calculateFontSize = (text, width) => {
  const maxFontSize = text.length > MAX_SHORT_TEXT_LENGTH ? MAX_FONT_SIZE * 0.75 : MAX_FONT_SIZE;
  return fitFontSize(text, { width: width - HORIZONTAL_INSET, maxFontSize });
};

/** A phrase as large as fits without breaking a word, to hold up to the other person. */
const LargePrintScreen = ({ route }) => {
  const { t } = useTranslation();
  const { line } = route.params;
  const { textEn, meaningBn, audioUrl } = line;
  const fontSize = calculateFontSize(textEn, useWindowDimensions().width);
  return (
    <Screen
      header={<Header title={t('phrasebook.showThis')} />}
      footer={
        <Row gap={12}>
          <Column isFilling>
            <AppText variant="label">{meaningBn}</AppText>
            <PronunciationText text={getPronunciation(line)} />
          </Column>
          <SpeakerButton
            text={textEn}
            audioUrl={audioUrl}
            size={64}
            color="onPrimary"
            fill="primary"
          />
        </Row>
      }
    >
      <Card color="card" style={styles.card}>
        <AppText
          variant="display"
          isCentered
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.25 }}
        >
          {textEn}
        </AppText>
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'center' } });

export default LargePrintScreen;
