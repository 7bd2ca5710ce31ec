import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../src/ui/AppText';
import Card from '../../../src/ui/Card';
import Column from '../../../src/ui/Column';
import Mascot from '../../../src/ui/Mascot';
import Tag from '../../../src/ui/Tag';
import { getTargetWordCount } from '../../../src/writing/assignments';
import { WRITING_XP } from '../../../src/writing/draftThunks';
import { selectIsFinished } from '../../../src/writing/finishedWritingsSlice';
import { countMissingWords } from '../../../src/writing/measures';

const ReportBanner = ({ text, assignment, originId, earnedXp }) => {
  const { t } = useTranslation();
  const isFinished = useSelector((state) => selectIsFinished(state, originId));
  const missingCount = countMissingWords(text, getTargetWordCount(assignment));
  return (
    <Card color="banner" style={styles.banner}>
      <Column isFilling gap={4} style={styles.texts}>
        <AppText role="heading" variant="heading" color="highlight">
          {t(isFinished ? 'writing.report.finished' : 'writing.report.unfinished')}
        </AppText>
        {earnedXp > 0 ? (
          <Tag
            label={`+${t('common.xp', { xp: earnedXp })}`}
            fill="highlight"
            color="onHighlight"
          />
        ) : (
          <AppText variant="caption" color="onBannerSecondary">
            {isFinished
              ? t('writing.report.xpRule', { xp: WRITING_XP })
              : t('writing.report.missingWords', { count: missingCount })}
          </AppText>
        )}
      </Column>
      <Mascot pose={isFinished ? 'trophy' : 'writing'} size={96} hasDisc />
    </Card>
  );
};

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center' },
  texts: { alignItems: 'flex-start' },
});

export default ReportBanner;
