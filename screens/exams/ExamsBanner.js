import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useLocale } from '../../src/i18n/useLocale';
import {
  selectDaysUntilExam,
  selectStudyGoal,
  updateStudyGoal,
} from '../../src/plan/studyGoalSlice';
import { useDatePicker } from '../../src/plan/useDatePicker';
import { selectStudyDate } from '../../src/progress/progressSelectors';
import AppText from '../../src/ui/AppText';
import FlatPressable from '../../src/ui/FlatPressable';
import Icon from '../../src/ui/Icon';
import BannerCard from './BannerCard';

const CAST_NAMES = { ssc: 'schoolgirl', hsc: 'student', job: 'office-worker' };

const Headline = ({ dayCount }) => {
  const { t } = useLocale();
  if (!dayCount)
    return (
      <AppText variant="heading" color="highlight">
        {t(dayCount === 0 ? 'plan.examToday' : 'exams.bannerTitle')}
      </AppText>
    );
  return (
    <View accessible aria-label={t('plan.examIn', { count: dayCount })}>
      <AppText color="onBannerSecondary">{t('papers.countdown')}</AppText>
      <AppText variant="title" color="highlight" maxFontSizeMultiplier={1.2} style={styles.days}>
        {t('papers.dayCount', { count: dayCount })}
      </AppText>
    </View>
  );
};

/** The headline of the tab of `exam`. If that is the learner's goal and has a date, it counts the days. */
const ExamsBanner = ({ exam }) => {
  const { t, formatDate } = useLocale();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { DatePicker } = useDatePicker();
  const { purpose, examDate } = useSelector(selectStudyGoal);
  const today = useSelector(selectStudyDate);
  const daysUntilExam = useSelector(selectDaysUntilExam);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dayCount = purpose === exam ? daysUntilExam : null;
  const hasDate = dayCount !== null;

  // A learner has one goal, so the date of another exam would replace it.
  const handleEdit = () =>
    purpose && purpose !== exam ? navigation.navigate('Goal') : setIsPickerOpen(!isPickerOpen);

  return (
    <>
      <BannerCard castName={CAST_NAMES[exam]} minTextWidth={115}>
        <Headline dayCount={dayCount} />
        <FlatPressable onPress={handleEdit} style={styles.date}>
          <AppText variant="caption" color="onBanner">
            {hasDate ? formatDate(examDate) : t('papers.setExamDate')}
          </AppText>
          <Icon name="create-outline" size={18} color="onBanner" />
        </FlatPressable>
      </BannerCard>
      {isPickerOpen && (
        <DatePicker
          date={hasDate ? examDate : today}
          minimumDate={today}
          onChange={(date) => dispatch(updateStudyGoal({ purpose: exam, examDate: date }))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  days: { fontSize: 32, lineHeight: 44 },
  date: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    marginVertical: -8,
  },
});

export default ExamsBanner;
