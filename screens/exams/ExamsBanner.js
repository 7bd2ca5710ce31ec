import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectDaysUntilExam } from '../../src/plan/studyGoalSlice';
import AppText from '../../src/ui/AppText';
import CastFigure from '../../src/ui/artwork/CastFigure';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';

/** The headline of the exams area. It counts the days to the learner's exam if one has a date. */
const ExamsBanner = () => {
  const { t } = useTranslation();
  const daysUntilExam = useSelector(selectDaysUntilExam);

  const getTitle = () => {
    if (daysUntilExam === null) return t('exams.bannerTitle');
    return daysUntilExam === 0 ? t('plan.examToday') : t('plan.examIn', { count: daysUntilExam });
  };

  return (
    <Card color="banner" style={styles.card}>
      <Column isFilling gap={4} style={styles.text}>
        <AppText variant="heading" color="highlight">
          {getTitle()}
        </AppText>
        <AppText variant="caption" color="onBannerSecondary">
          {t('exams.disclaimer')}
        </AppText>
      </Column>
      <CastFigure name="schoolgirl" expression="happy" height={112} style={styles.figure} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: 0, borderWidth: 0, overflow: 'hidden' },
  text: { justifyContent: 'center', paddingVertical: 14 },
  figure: { alignSelf: 'flex-end', marginTop: 12 },
});

export default ExamsBanner;
