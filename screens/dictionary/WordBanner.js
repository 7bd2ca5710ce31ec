import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { respellInBangla, respellWordByWord } from '../../src/dictionary/respellInBangla';
import PronunciationText from '../../src/speaking/PronunciationText';
import SayItButton from '../../src/speaking/SayItButton';
import SpeakerButton from '../../src/speech/SpeakerButton';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import PictureTile from '../../src/ui/PictureTile';
import Row from '../../src/ui/Row';
import Tag from '../../src/ui/Tag';
import { SCREEN_MARGIN } from '../../src/ui/theme';
import { useIsTextLarge } from '../../src/ui/useIsTextLarge';
import Headword from './Headword';

const PICTURE_SIZE = 76;
const BUTTON_SIZE = 52;
const GAP = 12;
// The screen's margins, and the card's padding and border.
const CARD_INSET = 2 * (SCREEN_MARGIN + 16);
const MIN_DETAILS_WIDTH = 136;
const MAX_SHORT_HEADWORD_LENGTH = 11;
const STRESS_PROPS = { variant: 'heading', color: 'highlight' };

/** The speaker button gives its place to a `picture` or to large text, and joins the last row. */
const WordBanner = ({ word, picture }) => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const { headword, ipa, pos, cefr, meaningBn, americanSpelling, audioUrl } = word;
  const respelling = respellInBangla(word);
  const tagLabels = [
    cefr,
    t(`partsOfSpeech.${pos}`),
    americanSpelling && t('dictionary.americanSpelling', { americanSpelling }),
  ].filter(Boolean);

  const isSpeakerInLastRow = Boolean(picture) || isTextLarge;
  const pictureWidth = picture ? PICTURE_SIZE + GAP : 0;
  const speakerWidth = isSpeakerInLastRow ? 0 : BUTTON_SIZE + GAP;

  const speakerButton = (
    <SpeakerButton
      text={headword}
      audioUrl={audioUrl}
      size={BUTTON_SIZE}
      fill="highlight"
      color="onHighlight"
    />
  );

  const sounds = (
    <Row isWrapping style={styles.sounds}>
      {Boolean(respelling) && (
        <PronunciationText
          text={respelling}
          variant="prompt"
          color="onBanner"
          stressProps={STRESS_PROPS}
        />
      )}
      <AppText variant="phonetic" color="onBannerSecondary">{`/${ipa}/`}</AppText>
    </Row>
  );

  return (
    <Card color="banner" style={[styles.banner, Boolean(picture) && styles.picturedBanner]}>
      <Row gap={GAP}>
        {Boolean(picture) && <PictureTile picture={picture} tint="yellow" size={PICTURE_SIZE} />}
        <Column isFilling>
          <Headword
            role="heading"
            text={headword}
            fontSize={headword.length > MAX_SHORT_HEADWORD_LENGTH ? 24 : 32}
            maxFontScale={1.25}
            inset={CARD_INSET + pictureWidth + speakerWidth}
            color="onBanner"
          />
          {!isTextLarge && sounds}
        </Column>
        {!isSpeakerInLastRow && speakerButton}
      </Row>
      {isTextLarge && sounds}
      <Row isWrapping gap={6} style={styles.lastRow}>
        <Column gap={6} style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}>
          <Row isWrapping gap={6}>
            {tagLabels.map((label) => (
              <Tag key={label} label={label} fill="mascotDisc" color="banner" />
            ))}
          </Row>
          {respelling.includes('**') && (
            <AppText variant="caption" color="onBannerSecondary">
              {t('dictionary.stressHint')}
            </AppText>
          )}
        </Column>
        <Row gap={6}>
          <SayItButton
            text={headword}
            meaningBn={meaningBn}
            pronunciationBn={respellWordByWord(word)}
            audioUrl={audioUrl}
            size={BUTTON_SIZE}
            fill="bannerRaised"
            color="onBanner"
          />
          {isSpeakerInLastRow && speakerButton}
        </Row>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  banner: { paddingVertical: 12, borderRadius: 22, gap: 4 },
  picturedBanner: { paddingTop: 14, gap: 10 },
  sounds: { rowGap: 0 },
  lastRow: { justifyContent: 'flex-end' },
  details: { flexGrow: 1, flexShrink: 1 },
});

export default WordBanner;
