import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { respellInBangla, respellWordByWord } from '../../src/dictionary/respellInBangla';
import SayItButton from '../../src/speaking/SayItButton';
import SpeakerButton from '../../src/speech/SpeakerButton';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import PictureTile from '../../src/ui/PictureTile';
import Row from '../../src/ui/Row';
import Tag from '../../src/ui/Tag';

const PICTURE_SIZE = 76;
const MAX_DISPLAY_LENGTH = 11;
const MAX_MEDIUM_LENGTH = 15;
const PICTURE_WIDTH_IN_LETTERS = 3;

/** Reduces the type of a headword that would otherwise break on a screen 320 points wide. */
const getHeadwordStyle = (headword, hasPicture) => {
  const length = headword.length + (hasPicture ? PICTURE_WIDTH_IN_LETTERS : 0);
  if (length <= MAX_DISPLAY_LENGTH) return null;
  return hasPicture && length > MAX_MEDIUM_LENGTH ? styles.smallHeadword : styles.mediumHeadword;
};

// Splitting on the marks puts the stressed syllables at the odd indexes.
const renderSyllables = (respelling) =>
  respelling.split('**').map((text, index) =>
    index % 2 === 0 ? (
      text
    ) : (
      <AppText key={index} variant="heading" color="highlight">
        {text}
      </AppText>
    ),
  );

/** A `picture` takes the room of the speaker button, which moves to the second row. */
const WordBanner = ({ word, picture }) => {
  const { t } = useTranslation();
  const { headword, ipa, pos, cefr, meaningBn, americanSpelling, audioUrl } = word;
  const respelling = respellInBangla(word);
  const tagLabels = [
    cefr,
    t(`partsOfSpeech.${pos}`),
    americanSpelling && t('dictionary.americanSpelling', { americanSpelling }),
  ].filter(Boolean);

  const speakerButton = (
    <SpeakerButton
      text={headword}
      audioUrl={audioUrl}
      size={56}
      fill="highlight"
      color="onHighlight"
    />
  );

  return (
    <Card color="banner" style={[styles.banner, Boolean(picture) && styles.picturedBanner]}>
      <Row gap={12}>
        {Boolean(picture) && <PictureTile picture={picture} tint="yellow" size={PICTURE_SIZE} />}
        <Column isFilling>
          <AppText
            role="heading"
            variant="display"
            maxFontSizeMultiplier={1.1}
            color="onBanner"
            style={getHeadwordStyle(headword, Boolean(picture))}
          >
            {headword}
          </AppText>
          <Row isWrapping style={styles.sounds}>
            {Boolean(respelling) && (
              <AppText variant="prompt" color="onBanner">
                {renderSyllables(respelling)}
              </AppText>
            )}
            <AppText variant="phonetic" color="onBannerSecondary">{`/${ipa}/`}</AppText>
          </Row>
        </Column>
        {!picture && speakerButton}
      </Row>
      <Row>
        <Column isFilling gap={6}>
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
        <SayItButton
          text={headword}
          meaningBn={meaningBn}
          pronunciationBn={respellWordByWord(word)}
          audioUrl={audioUrl}
          size={56}
          fill="bannerRaised"
          color="onBanner"
        />
        {Boolean(picture) && speakerButton}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 16, paddingVertical: 12, borderRadius: 22, gap: 4 },
  picturedBanner: { paddingTop: 16, gap: 10 },
  mediumHeadword: { fontSize: 22, lineHeight: 32 },
  smallHeadword: { fontSize: 18, lineHeight: 28 },
  sounds: { rowGap: 0 },
});

export default WordBanner;
