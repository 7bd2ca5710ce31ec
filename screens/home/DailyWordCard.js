import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectDailyWord } from '../../src/dailyWord/dailyWordsSlice';
import SpeakerButton from '../../src/speech/SpeakerButton';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import FlatPressable from '../../src/ui/FlatPressable';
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
      <Card color="card">
        {caption}
        <AppText color="textSecondary">{t('home.dailyWordOffline')}</AppText>
      </Card>
    );

  return (
    <Card color="card" style={styles.card}>
      <FlatPressable
        style={styles.word}
        onPress={() => navigation.navigate('WordEntry', { wordId: word.id })}
      >
        {caption}
        <Row isWrapping>
          <AppText variant="headword" style={styles.headword}>
            {word.headword}
          </AppText>
          <Tag label={word.cefr} />
        </Row>
        <AppText color="textSecondary" numberOfLines={2}>
          {word.meaningBn}
        </AppText>
      </FlatPressable>
      <SpeakerButton text={word.headword} audioUrl={word.audioUrl} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  word: { flex: 1 },
  headword: { fontSize: 22, lineHeight: 30 },
});

export default DailyWordCard;
