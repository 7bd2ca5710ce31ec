import { StyleSheet } from 'react-native';

import { useLocale } from '../../../src/i18n/useLocale';
import AppText from '../../../src/ui/AppText';
import Column from '../../../src/ui/Column';
import PictureTile from '../../../src/ui/PictureTile';
import ProgressBar from '../../../src/ui/ProgressBar';
import Row from '../../../src/ui/Row';

const TopicScoreRow = ({ score: { topic, correct, total }, picture, tint }) => {
  const { t, getLocalisedField } = useLocale();
  const title = getLocalisedField(topic, 'title');
  return (
    <Row gap={10}>
      <PictureTile picture={picture} tint={tint} size={36} />
      <Column isFilling gap={2}>
        <Row isSpread>
          <AppText variant="captionBold">{title}</AppText>
          <AppText variant="caption" color="textSecondary" style={styles.score}>
            {t('exams.score', { correct, total })}
          </AppText>
        </Row>
        <ProgressBar progress={correct / total} label={title} height={8} />
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({ score: { flexShrink: 0 } });

export default TopicScoreRow;
