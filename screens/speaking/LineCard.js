import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Icon from '../../src/ui/Icon';
import Row from '../../src/ui/Row';
import { useTheme } from '../../src/ui/theme';
import { splitWords } from '../../src/speaking/alignTranscript';
import PronunciationText from '../../src/speaking/PronunciationText';
import { getPronunciation } from '../../src/speaking/speakingChunks';

const MAX_LARGE_TEXT_LENGTH = 44;
const MARK_ICONS = {
  heard: { name: 'checkmark-circle', color: 'success' },
  missed: { name: 'refresh-circle', color: 'accent' },
  unchecked: { name: 'remove-circle-outline', color: 'textSecondary' },
};

const Word = ({ word, pronunciation, mark, variant }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMissed = mark === 'missed';
  return (
    <Column
      isCentered
      accessible
      aria-label={mark ? t(`sayIt.marks.${mark}`, { word }) : word}
      style={[
        styles.word,
        isMissed && [
          styles.missedWord,
          { backgroundColor: colors.orangeTint, borderColor: colors.streak },
        ],
      ]}
    >
      <AppText variant={variant}>{word}</AppText>
      {Boolean(pronunciation) && (
        <PronunciationText text={pronunciation} color={isMissed ? 'textOnTint' : 'textSecondary'} />
      )}
      {mark && <Icon size={24} {...MARK_ICONS[mark]} />}
    </Column>
  );
};

/** A line to say: each word above its Bangla pronunciation and its mark, if there are any, then the meaning. */
const LineCard = ({ line, marks }) => {
  const { textEn, meaningBn, noteBn } = line;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pronunciations = splitWords(getPronunciation(line));
  const hasStress = pronunciations.some((text) => text.includes('**'));
  const variant = textEn.length > MAX_LARGE_TEXT_LENGTH ? 'heading' : 'title';
  return (
    <Card color="card" style={styles.card}>
      <Row gap={2} isWrapping style={styles.words}>
        {splitWords(textEn).map((word, index) => (
          <Word
            key={index}
            word={word}
            pronunciation={pronunciations[index]}
            mark={marks?.[index]}
            variant={variant}
          />
        ))}
      </Row>
      {Boolean(meaningBn) && (
        <Column gap={2} style={[styles.meaning, { borderColor: colors.border }]}>
          <AppText isCentered>{meaningBn}</AppText>
          {Boolean(noteBn) && (
            <AppText variant="caption" color="textSecondary" isCentered>
              {noteBn}
            </AppText>
          )}
        </Column>
      )}
      {hasStress && (
        <AppText variant="caption" color="accent" isCentered>
          {t('sayIt.stressHint')}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 8, paddingVertical: 12 },
  words: { justifyContent: 'center', alignItems: 'stretch' },
  word: { maxWidth: '100%', paddingHorizontal: 3, paddingVertical: 4 },
  missedWord: { borderWidth: 2, borderRadius: 14, paddingVertical: 2, paddingHorizontal: 5 },
  meaning: { borderTopWidth: 1, marginHorizontal: 6, paddingTop: 10 },
});

export default LineCard;
