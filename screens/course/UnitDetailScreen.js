import { useSelector } from 'react-redux';

import { useChunk } from '../../src/content/contentQueries';
import { buildUnitChunkId } from '../../src/course/courseChunks';
import { buildLessonPlan, buildUnitTestPlan } from '../../src/course/coursePlans';
import {
  buildUnitTestId,
  countCompletedLessons,
  findNextLesson,
  getSectionNumber,
  getUnitStatus,
  hasSectionTest,
} from '../../src/course/courseRules';
import { useLocale } from '../../src/i18n/useLocale';
import { useWordPictures } from '../../src/pictures/useWordPictures';
import { useStartQuiz } from '../../src/player/useStartQuiz';
import { selectResults } from '../../src/progress/progressSelectors';
import { calculatePercent, isTestPassed, PASS_PERCENT } from '../../src/progress/xp';
import ExplanationCard from '../../src/speech/ExplanationCard';
import Button from '../../src/ui/Button';
import { getRowTint } from '../../src/ui/colors';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import IconTile from '../../src/ui/IconTile';
import ListRow from '../../src/ui/ListRow';
import Notice from '../../src/ui/Notice';
import Screen from '../../src/ui/Screen';
import SectionTitle from '../../src/ui/SectionTitle';
import JumpButton from './JumpButton';
import UnitSummaryCard from './UnitSummaryCard';

// A unit has several lessons of one kind in a row, so they alternate between two pictures.
const LESSON_PICTURES = {
  vocabulary: ['input-latin-uppercase', 'books'],
  grammar: ['puzzle-piece', 'brick'],
  listening: ['ear-medium', 'headphone'],
  error: ['magnifying-glass-tilted-left', 'adhesive-bandage'],
  dialogue: ['speech-balloon', 'speaking-head'],
  review: ['brain', 'counterclockwise-arrows-button'],
};

const getRowAppearance = ({ isDone, isNext }) => {
  if (isDone)
    return {
      trailing: (
        <IconTile icon="checkmark" color="success" iconColor="onPrimary" size={28} isRound />
      ),
    };
  if (!isNext) return {};
  return {
    tone: 'selected',
    trailing: <IconTile icon="play" color="primary" iconColor="onPrimary" size={36} isRound />,
  };
};

const UnitDetailScreen = ({ route }) => {
  const { t, getLocalisedField } = useLocale();
  const { unitId } = route.params;
  const query = useChunk(buildUnitChunkId(unitId));
  const wordPictures = useWordPictures(unitId);
  const results = useSelector(selectResults);
  const startQuiz = useStartQuiz();
  const testResult = results[buildUnitTestId(unitId)];
  const isPassed = Boolean(testResult) && isTestPassed(testResult);
  const isLocked = getUnitStatus(results, unitId) === 'locked';
  const formatResult = (result) => t('course.bestResult', { percent: calculatePercent(result) });

  const renderLesson = (unit, lesson, index) => {
    const result = results[lesson.id];
    const wordPicture =
      lesson.kind === 'vocabulary'
        ? lesson.newWords.map(({ textEn }) => wordPictures.get(textEn)).find(Boolean)
        : undefined;
    const isNext = lesson === findNextLesson(results, unit);
    return (
      <ListRow
        key={lesson.id}
        {...getRowAppearance({ isDone: Boolean(result), isNext })}
        picture={wordPicture ?? LESSON_PICTURES[lesson.kind][index % 2]}
        tint={getRowTint(index)}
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

  const renderLockedUnit = ([unit]) => (
    <>
      <UnitSummaryCard unit={unit} completedLessonCount={0} />
      <Notice icon="lock-closed" message={t('course.lockedHint', { unit: unitId - 1 })} />
      <ExplanationCard title={t('course.explanation')} markdown={unit.explanationBn} />
    </>
  );

  const renderUnit = ([unit]) => (
    <>
      <UnitSummaryCard unit={unit} completedLessonCount={countCompletedLessons(results, unit)} />
      <ExplanationCard
        isCollapsible
        title={t('course.explanation')}
        markdown={unit.explanationBn}
      />
      <SectionTitle title={t('course.lessons')} />
      {unit.lessons.map((lesson, index) => renderLesson(unit, lesson, index))}
      <ListRow
        {...getRowAppearance({
          isDone: isPassed,
          isNext: !findNextLesson(results, unit),
        })}
        picture="trophy"
        tint="yellow"
        title={t('course.unitTest')}
        subtitle={
          testResult ? formatResult(testResult) : t('course.testHint', { percent: PASS_PERCENT })
        }
        onPress={() => startQuiz(buildUnitTestPlan(unit))}
      />
    </>
  );

  const renderNextStep = (unit) => {
    if (isLocked)
      return (
        hasSectionTest(unitId) && (
          <JumpButton
            sectionNumber={getSectionNumber(unitId) + 1}
            label={t('course.takeSectionTest')}
          />
        )
      );
    const lesson = findNextLesson(results, unit);
    if (!lesson && isPassed) return null;
    return (
      <Button
        icon="play"
        label={lesson ? t('course.startLesson', { lesson: lesson.order }) : t('course.startTest')}
        onPress={() => startQuiz(lesson ? buildLessonPlan(unit, lesson) : buildUnitTestPlan(unit))}
      />
    );
  };

  return (
    <Screen
      gap={10}
      header={<Header title={t('course.unitNumber', { unit: unitId })} />}
      footer={query.data?.length > 0 && renderNextStep(query.data[0])}
    >
      <ContentGate query={query}>{isLocked ? renderLockedUnit : renderUnit}</ContentGate>
    </Screen>
  );
};

export default UnitDetailScreen;
