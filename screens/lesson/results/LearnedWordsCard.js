import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWordPictures } from '../../../src/pictures/useWordPictures';
import AppText from '../../../src/ui/AppText';
import Card from '../../../src/ui/Card';
import Picture from '../../../src/ui/Picture';
import Row from '../../../src/ui/Row';
import ReviewNote from '../../review/ReviewNote';

const LearnedWordsCard = ({ words, unitId }) => {
  const { t } = useTranslation();
  const pictures = useWordPictures(unitId);
  // Words with pictures come first, so that the cards of a row are alike.
  const sortedWords = [...words].sort(
    (first, second) => pictures.has(second.textEn) - pictures.has(first.textEn),
  );
  return (
    <Card color="card" style={styles.card}>
      <Row isSpread isWrapping style={styles.title}>
        <AppText variant="label">{t('results.learnedWords', { count: words.length })}</AppText>
        <ReviewNote words={words} />
      </Row>
      <Row isWrapping gap={6} style={styles.words}>
        {sortedWords.map(({ textEn, meaningBn }) => (
          <Card key={textEn} accessible style={styles.word}>
            {pictures.has(textEn) && <Picture picture={pictures.get(textEn)} size={32} />}
            <AppText variant="label" isCentered>
              {textEn}
            </AppText>
            <AppText variant="caption" color="textSecondary" isCentered>
              {meaningBn}
            </AppText>
          </Card>
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 10 },
  title: { rowGap: 0 },
  words: { alignItems: 'stretch' },
  word: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 0,
    padding: 6,
    borderRadius: 14,
  },
});

export default LearnedWordsCard;
