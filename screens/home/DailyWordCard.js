import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectDailyWord } from '../../src/dailyWord/dailyWordsSlice';
import SpeakerButton from '../../src/speech/SpeakerButton';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import FlatPressable from '../../src/ui/FlatPressable';
import PictureTile from '../../src/ui/PictureTile';
import Row from '../../src/ui/Row';
import Tag from '../../src/ui/Tag';

const DailyWordCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const word = useSelector(selectDailyWord);
  const caption = (
    <AppText variant="captionBold" color="accent">
      {t('reminder.title')}
    </AppText>
  );

  if (!word)
    return (
      <Card color="card" style={styles.offlineCard}>
        <PictureTile picture="spiral-calendar" tint="yellow" size={56} />
        <Column isFilling>
          {caption}
          <AppText color="textSecondary">{t('home.dailyWordOffline')}</AppText>
        </Column>
      </Card>
    );

  return (
    <Card color="card" style={styles.card}>
      <Row gap={12}>
        <FlatPressable
          style={styles.word}
          onPress={() => navigation.navigate('WordEntry', { wordId: word.id })}
        >
          <Row>
            {caption}
            <Tag label={word.cefr} />
          </Row>
          <AppText variant="headword" maxFontSizeMultiplier={1.3} style={styles.headword}>
            {word.headword}
          </AppText>
          <AppText variant="label">{word.meaningBn}</AppText>
        </FlatPressable>
        <SpeakerButton text={word.headword} audioUrl={word.audioUrl} />
      </Row>
      {word.examples.length > 0 && (
        <AppText color="textSecondary">{word.examples[0].textEn}</AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 12 },
  offlineCard: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  word: { flex: 1 },
  headword: { fontSize: 24, lineHeight: 34 },
});

export default DailyWordCard;
