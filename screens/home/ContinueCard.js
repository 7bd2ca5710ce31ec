import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { countCompletedLessons } from '../../src/course/courseRules';
import { selectCurrentSectionNumber } from '../../src/course/courseSelectors';
import { useNextLesson } from '../../src/course/useNextLesson';
import { useLocale } from '../../src/i18n/useLocale';
import { selectResults } from '../../src/progress/progressSelectors';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Column from '../../src/ui/Column';
import Row from '../../src/ui/Row';
import SceneCard from '../../src/ui/SceneCard';
import SegmentBar from '../../src/ui/SegmentBar';
import Greeting from './Greeting';

const ContinueCard = () => {
  const { t, getLocalisedField } = useLocale();
  const navigation = useNavigation();
  const results = useSelector(selectResults);
  const sectionNumber = useSelector(selectCurrentSectionNumber);
  const { unit, lesson, isCourseComplete, isStarting, start } = useNextLesson();
  const unitId = unit?.id;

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
        isBusy={isStarting}
        onPress={() => (unit ? start() : navigation.navigate('Learn'))}
      />
    </SceneCard>
  );
};

const styles = StyleSheet.create({ progress: { width: '42%' } });

export default ContinueCard;
