import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ReportButton from '../../src/reports/ReportButton';
import AddToReviewButton from '../../src/review/AddToReviewButton';
import { buildPhraseSource } from '../../src/review/cardSources';
import PronunciationText from '../../src/speaking/PronunciationText';
import SayItButton from '../../src/speaking/SayItButton';
import { getPronunciation } from '../../src/speaking/speakingChunks';
import SpeakerButton from '../../src/speech/SpeakerButton';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Icon from '../../src/ui/Icon';
import IconButton from '../../src/ui/IconButton';
import Row from '../../src/ui/Row';

/** A line of buildPhraseLine. Its Bangla comes first, because that is how a learner finds it. */
const PhraseCard = ({ line, caption, isDone }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, packId, textEn, meaningBn, noteBn, audioUrl } = line;
  return (
    <Card style={styles.card}>
      <Row style={styles.texts}>
        <Column isFilling>
          {Boolean(caption) && (
            <AppText variant="captionBold" color="accent">
              {caption}
            </AppText>
          )}
          <AppText variant="label">{meaningBn}</AppText>
          <AppText variant="heading" color="primary">
            {textEn}
          </AppText>
          <PronunciationText text={getPronunciation(line)} />
          {Boolean(noteBn) && (
            <AppText variant="caption" color="accent">
              {noteBn}
            </AppText>
          )}
        </Column>
        {isDone && <Icon name="checkmark-circle" color="success" />}
      </Row>
      <Row isSpread gap={0}>
        <Row>
          <SpeakerButton text={textEn} audioUrl={audioUrl} />
          <SayItButton lines={[line]} />
        </Row>
        <Row gap={0} style={styles.secondaryActions}>
          <IconButton
            icon="expand"
            color="textSecondary"
            label={t('phrasebook.largePrint')}
            onPress={() => navigation.navigate('LargePrint', { line })}
          />
          <AddToReviewButton source={buildPhraseSource(packId, line)} isIconOnly />
          <ReportButton targetType="phrase_pack" targetId={`${packId}#${id}`} />
        </Row>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 12 },
  texts: { alignItems: 'flex-start' },
  secondaryActions: { marginRight: -10 },
});

export default PhraseCard;
