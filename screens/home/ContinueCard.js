import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useChunk } from '../../src/content/contentQueries';
import { OUTLINE_CHUNK_ID } from '../../src/course/courseChunks';
import { countCompletedLessons } from '../../src/course/courseRules';
import {
  selectCurrentSectionNumber,
  selectCurrentUnitId,
  selectLessonToContinue,
} from '../../src/course/courseSelectors';
import { loadCoursePlan } from '../../src/course/loadCoursePlan';
import { useLocale } from '../../src/i18n/useLocale';
import { useStartQuiz } from '../../src/player/useStartQuiz';
import { selectResults } from '../../src/progress/progressSelectors';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Column from '../../src/ui/Column';
import Row from '../../src/ui/Row';
import SceneCard from '../../src/ui/SceneCard';
import SegmentBar from '../../src/ui/SegmentBar';
import { useToast } from '../../src/ui/ToastProvider';
import Greeting from './Greeting';

const ContinueCard = () => {
  const { t, getLocalisedField, describeError } = useLocale();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const startQuiz = useStartQuiz();
  const results = useSelector(selectResults);
  const currentUnitId = useSelector(selectCurrentUnitId);
  const sectionNumber = useSelector(selectCurrentSectionNumber);
  const { data: outline } = useChunk(OUTLINE_CHUNK_ID);
  const unit = outline?.find(({ id }) => id === currentUnitId);
  const unitId = unit?.id;
  const lesson = useSelector((state) => unit && selectLessonToContinue(state, unit));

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
    <SceneCard sectionNumber={sectionNumber} overlay={<Greeting sectionNumber={sectionNumber} />}>
      <Column gap={2}>
        {unit && (
          <Row isSpread>
            <AppText variant="caption" color="onBannerSecondary">
              {unitCaption}
            </AppText>
            <View style={styles.progress}>
              <SegmentBar
                segmentCount={unit.lessons.length}
                filledCount={countCompletedLessons(results, unit)}
                color="highlight"
                trackColor="bannerRaised"
              />
            </View>
          </Row>
        )}
        <AppText variant="heading" color="onBanner">
          {unit ? getLocalisedField(unit, 'title') : fallbackTitle}
        </AppText>
      </Column>
      <Button
        tone="highlight"
        icon="play"
        label={t(isCourseComplete ? 'home.revise' : 'common.continue')}
        isBusy={isPending}
        onPress={() => (unit ? mutate() : navigation.navigate('Learn'))}
      />
    </SceneCard>
  );
};

const styles = StyleSheet.create({ progress: { width: '42%' } });

export default ContinueCard;
