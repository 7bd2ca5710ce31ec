import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useChunk } from '../../src/content/contentQueries';
import { OUTLINE_CHUNK_ID } from '../../src/course/courseChunks';
import { findNextLesson } from '../../src/course/courseRules';
import { selectCurrentUnitId } from '../../src/course/courseSelectors';
import { loadCoursePlan } from '../../src/course/loadCoursePlan';
import { useLocale } from '../../src/i18n/useLocale';
import { selectQuiz } from '../../src/player/quizzesSlice';
import { useStartQuiz } from '../../src/player/useStartQuiz';
import { selectResults } from '../../src/progress/progressSelectors';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Mascot from '../../src/ui/Mascot';
import SegmentBar from '../../src/ui/SegmentBar';
import { useTheme } from '../../src/ui/theme';
import { useToast } from '../../src/ui/ToastProvider';

const ContinueCard = () => {
  const { t, getLocalisedField, describeError } = useLocale();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const startQuiz = useStartQuiz();
  const results = useSelector(selectResults);
  const currentUnitId = useSelector(selectCurrentUnitId);
  const unfinishedLessonId = useSelector((state) => selectQuiz(state, 'lesson')?.sourceId);
  const { data: outline } = useChunk(OUTLINE_CHUNK_ID);
  const unit =
    outline?.find(({ lessons }) => lessons.some(({ id }) => id === unfinishedLessonId)) ??
    outline?.find(({ id }) => id === currentUnitId);
  const unitId = unit?.id;
  const lesson =
    unit &&
    (unit.lessons.find(({ id }) => id === unfinishedLessonId) ?? findNextLesson(results, unit));

  const { mutate, isPending } = useMutation({
    mutationFn: () => dispatch(loadCoursePlan({ unitId, lessonId: lesson?.id })),
    onSuccess: startQuiz,
    onError: (error) => showToast(describeError(error)),
  });

  const isCourseComplete = Boolean(outline?.length) && !unit;
  const unitCaption = lesson
    ? t('home.nextLesson', { unit: unitId, lesson: lesson.order })
    : t('home.nextTest', { unit: unitId });
  const fallbackTitle = isCourseComplete ? t('home.courseComplete') : t('onboarding.tagline');

  return (
    <Card color="banner" style={styles.card}>
      <View style={[styles.disc, { backgroundColor: colors.steel }]} />
      <View style={styles.mascot}>
        <Mascot pose={isCourseComplete ? 'cheer' : 'wave'} size={96} hasDisc={false} />
      </View>
      <Column gap={4} style={styles.text}>
        {unit && (
          <AppText variant="caption" color="onBannerSecondary">
            {unitCaption}
          </AppText>
        )}
        <AppText variant="heading" color="onBanner" style={styles.title}>
          {unit ? getLocalisedField(unit, 'title') : fallbackTitle}
        </AppText>
        {unit && (
          <SegmentBar
            segmentCount={unit.lessons.length}
            filledCount={unit.lessons.filter(({ id }) => results[id]).length}
            color="highlight"
            trackColor="bannerRaised"
          />
        )}
      </Column>
      <Button
        tone="highlight"
        label={t(isCourseComplete ? 'home.revise' : 'common.continue')}
        isBusy={isPending}
        onPress={() => (unit ? mutate() : navigation.navigate('Learn'))}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 14, padding: 16, borderWidth: 0, borderRadius: 22, overflow: 'hidden' },
  disc: { position: 'absolute', top: -40, right: -44, width: 170, height: 170, borderRadius: 85 },
  mascot: { position: 'absolute', top: 6, right: 8 },
  text: { minHeight: 76, marginRight: 116, justifyContent: 'space-between' },
  title: { fontSize: 20, lineHeight: 30 },
});

export default ContinueCard;
