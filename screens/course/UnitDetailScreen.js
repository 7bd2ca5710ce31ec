import { useSelector } from 'react-redux';

import { useChunk } from '../../src/content/contentQueries';
import { buildUnitChunkId } from '../../src/course/courseChunks';
import { buildLessonPlan, buildUnitTestPlan } from '../../src/course/coursePlans';
import { buildUnitTestId, findNextLesson } from '../../src/course/courseRules';
import { useLocale } from '../../src/i18n/useLocale';
import { useStartQuiz } from '../../src/player/useStartQuiz';
import { selectResults } from '../../src/progress/progressSelectors';
import { calculatePercent, PASS_PERCENT } from '../../src/progress/xp';
import ExplanationCard from '../../src/speech/ExplanationCard';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import ListRow from '../../src/ui/ListRow';
import Screen from '../../src/ui/Screen';
import SectionTitle from '../../src/ui/SectionTitle';

const LESSON_ICONS = {
  vocabulary: 'text',
  grammar: 'shapes',
  listening: 'headset',
  error: 'bandage',
  dialogue: 'people',
  review: 'repeat',
};

const UnitDetailScreen = ({ route }) => {
  const { t, getLocalisedField } = useLocale();
  const { unitId } = route.params;
  const query = useChunk(buildUnitChunkId(unitId));
  const results = useSelector(selectResults);
  const startQuiz = useStartQuiz();
  const testResult = results[buildUnitTestId(unitId)];
  const formatResult = (result) => t('course.bestResult', { percent: calculatePercent(result) });

  const renderLesson = (unit, lesson) => {
    const result = results[lesson.id];
    const isNext = lesson === findNextLesson(results, unit);
    const pendingAppearance = isNext
      ? { icon: 'play', color: 'dictionary', tone: 'selected' }
      : { icon: LESSON_ICONS[lesson.kind], color: 'steel' };
    return (
      <ListRow
        key={lesson.id}
        {...(result ? { icon: 'checkmark', color: 'lessonProgress' } : pendingAppearance)}
        title={getLocalisedField(lesson, 'title')}
        subtitle={
          result
            ? formatResult(result)
            : t('common.questionCount', { count: lesson.exercises.length })
        }
        onPress={() => startQuiz(buildLessonPlan(unit, lesson))}
      />
    );
  };

  const renderUnit = ([unit]) => (
    <>
      <ExplanationCard
        isCollapsible
        title={t('course.explanation')}
        markdown={unit.explanationBn}
      />
      <SectionTitle title={t('course.lessons')} />
      {unit.lessons.map((lesson) => renderLesson(unit, lesson))}
      <ListRow
        icon="trophy"
        color="twisters"
        tone={findNextLesson(results, unit) ? 'plain' : 'selected'}
        title={t('course.unitTest')}
        subtitle={
          testResult ? formatResult(testResult) : t('course.testHint', { percent: PASS_PERCENT })
        }
        onPress={() => startQuiz(buildUnitTestPlan(unit))}
      />
    </>
  );

  const titleParts = [
    t('course.unitNumber', { unit: unitId }),
    ...(query.data ?? []).map((unit) => getLocalisedField(unit, 'title')),
  ];
  return (
    <Screen header={<Header title={titleParts.join(' · ')} />}>
      <ContentGate query={query}>{renderUnit}</ContentGate>
    </Screen>
  );
};

export default UnitDetailScreen;
