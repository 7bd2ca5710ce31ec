import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { respellInBangla, respellWordByWord } from '../../src/dictionary/respellInBangla';
import SayItButton from '../../src/speaking/SayItButton';
import SpeakerButton from '../../src/speech/SpeakerButton';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Row from '../../src/ui/Row';
import Tag from '../../src/ui/Tag';

const LONG_HEADWORD_LENGTH = 11;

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

const WordBanner = ({ word }) => {
  const { t } = useTranslation();
  const { headword, ipa, pos, cefr, meaningBn, americanSpelling, audioUrl } = word;
  const respelling = respellInBangla(word);
  const tagLabels = [
    cefr,
    t(`partsOfSpeech.${pos}`),
    americanSpelling && t('dictionary.americanSpelling', { americanSpelling }),
  ].filter(Boolean);

  return (
    <Card color="banner" style={styles.banner}>
      <Row>
        <Column isFilling>
          <AppText
            role="heading"
            variant="display"
            maxFontSizeMultiplier={1.1}
            color="onBanner"
            style={headword.length > LONG_HEADWORD_LENGTH && styles.longHeadword}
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
        <SpeakerButton
          text={headword}
          audioUrl={audioUrl}
          size={56}
          fill="highlight"
          color="onHighlight"
        />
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
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 16, paddingVertical: 12, borderRadius: 22, gap: 4 },
  longHeadword: { fontSize: 22, lineHeight: 32 },
  sounds: { rowGap: 0 },
});

export default WordBanner;
