import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import SayItButton from '../../src/speaking/SayItButton';
import SpeakerButton from '../../src/speech/SpeakerButton';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Row from '../../src/ui/Row';
import SectionTitle from '../../src/ui/SectionTitle';
import Tag from '../../src/ui/Tag';
import TappableWords from '../../src/ui/TappableWords';

const LONG_HEADWORD_LENGTH = 11;
const VERB_FORM_LABELS = ['He / she / it', 'Past', 'Past participle', '-ing form'];
const DEGREE_LABELS = ['Comparative', 'Superlative'];
// A form beyond its list, such as "were" for "be", has no label.
const FORM_LABELS_BY_POS = {
  noun: ['Plural', 'Plural'],
  verb: VERB_FORM_LABELS,
  'phrasal verb': VERB_FORM_LABELS,
  adjective: DEGREE_LABELS,
  adverb: DEGREE_LABELS,
};

const WordDetails = ({ word }) => {
  const { t } = useTranslation();
  const {
    headword,
    ipa,
    pos,
    cefr,
    meaningBn,
    examples,
    inflectedForms,
    americanSpelling,
    audioUrl,
  } = word;
  const boldWords = [headword, ...inflectedForms].join(' ').toLowerCase().split(' ');
  const formLabels = FORM_LABELS_BY_POS[pos] ?? [];

  return (
    <>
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
            <AppText variant="phonetic" color="onBannerSecondary">{`/${ipa}/`}</AppText>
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
          <Row isWrapping gap={6} style={styles.tags}>
            {[
              cefr,
              t(`partsOfSpeech.${pos}`),
              americanSpelling && t('dictionary.americanSpelling', { americanSpelling }),
            ]
              .filter(Boolean)
              .map((label) => (
                <Tag key={label} label={label} fill="mascotDisc" color="banner" />
              ))}
          </Row>
          <SayItButton
            text={headword}
            meaningBn={meaningBn}
            audioUrl={audioUrl}
            size={56}
            fill="bannerRaised"
            color="onBanner"
          />
        </Row>
      </Card>
      <Card color="card" style={styles.row}>
        <Column isFilling>
          <AppText variant="captionBold" color="accent">
            {t('dictionary.meaning')}
          </AppText>
          {meaningBn.split(/; ?/).map((sense) => (
            <AppText key={sense} variant="heading">
              {sense}
            </AppText>
          ))}
        </Column>
        <SpeakerButton text={meaningBn} fill={null} label={t('dictionary.readMeaning')} />
      </Card>
      <SectionTitle title={t('dictionary.examples')} />
      {examples.map(({ textEn, textBn }) => (
        <Card key={textEn} style={styles.row}>
          <Column isFilling>
            <AppText style={styles.example}>
              <TappableWords text={textEn} boldWords={boldWords} />
            </AppText>
            <AppText color="textSecondary">{textBn}</AppText>
          </Column>
          <SpeakerButton text={textEn} fill={null} />
        </Card>
      ))}
      {inflectedForms.length > 0 && <SectionTitle title={t('dictionary.forms')} />}
      <Row isWrapping>
        {inflectedForms.map((form, index) => (
          <Card key={index} style={styles.form}>
            {Boolean(formLabels[index]) && (
              <AppText variant="caption" color="textSecondary">
                {formLabels[index]}
              </AppText>
            )}
            <AppText variant="label">{form}</AppText>
          </Card>
        ))}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  banner: { padding: 18, borderRadius: 22 },
  tags: { flex: 1 },
  longHeadword: { fontSize: 22, lineHeight: 32 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingVertical: 10, paddingRight: 4 },
  example: { fontSize: 16 },
  form: { flexGrow: 1, minWidth: '40%', alignItems: 'center', gap: 0, padding: 8 },
});

export default WordDetails;
