import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import SpeakerButton from '../../src/speech/SpeakerButton';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Row from '../../src/ui/Row';
import TappableWords from '../../src/ui/TappableWords';

const MeaningCard = ({ word: { headword, inflectedForms, meaningBn, examples } }) => {
  const { t } = useTranslation();
  const boldWords = [headword, ...inflectedForms].join(' ').toLowerCase().split(' ');
  return (
    <Card color="card" style={styles.card}>
      <Row gap={0}>
        <Column isFilling>
          {meaningBn.split(/; ?/).map((sense) => (
            <AppText key={sense} variant="heading" style={styles.sense}>
              {sense}
            </AppText>
          ))}
        </Column>
        <SpeakerButton text={meaningBn} fill={null} label={t('dictionary.readMeaning')} />
      </Row>
      {examples.map(({ textEn, textBn }) => (
        <Row key={textEn} gap={0}>
          <Column isFilling>
            <AppText style={styles.example}>
              <TappableWords text={textEn} boldWords={boldWords} />
            </AppText>
            <AppText color="textSecondary">{textBn}</AppText>
          </Column>
          <SpeakerButton text={textEn} fill={null} />
        </Row>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 12, paddingRight: 4 },
  sense: { fontSize: 20, lineHeight: 32 },
  example: { fontSize: 16 },
});

export default MeaningCard;
