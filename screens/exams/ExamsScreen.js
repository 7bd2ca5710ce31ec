import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectExamResults } from '../../src/exams/examResultsSlice';
import { loadExamPlan } from '../../src/exams/loadExamPlan';
import {
  buildExamSourceId,
  calculateExamScore,
  countExamQuestions,
  EXAMS,
  getExamName,
} from '../../src/exams/mockExam';
import { useLocale } from '../../src/i18n/useLocale';
import { useStartQuiz } from '../../src/player/useStartQuiz';
import Dialog from '../../src/ui/Dialog';
import ErrorView from '../../src/ui/ErrorView';
import Header from '../../src/ui/Header';
import ListRow from '../../src/ui/ListRow';
import Screen from '../../src/ui/Screen';
import SectionTitle from '../../src/ui/SectionTitle';
import Tag from '../../src/ui/Tag';
import TextButton from '../../src/ui/TextButton';
import { useToast } from '../../src/ui/ToastProvider';
import { useExclusiveMutation } from '../../src/ui/useExclusiveMutation';
import { getDhakaDate } from '../../utils/dhakaTime';
import ExamsBanner from './ExamsBanner';
import PracticeRow from '../practice/PracticeRow';
import ShortExamDialog from './quick/ShortExamDialog';

const EXAM_TILES = {
  ssc: { picture: 'backpack', tint: 'blue' },
  hsc: { picture: 'graduation-cap', tint: 'violet' },
  job: { picture: 'briefcase', tint: 'orange' },
};

const ExamsScreen = ({ navigation }) => {
  const { t, formatDate } = useLocale();
  const dispatch = useDispatch();
  const startQuiz = useStartQuiz();
  const showToast = useToast();
  const examResults = useSelector(selectExamResults);
  const [shortPlan, setShortPlan] = useState(null);

  const handlePlan = (plan) => {
    if (!navigation.isFocused()) return;
    if (plan.exercises.length === 0) showToast(t('content.emptyTitle'));
    else if (plan.context.isShortened) setShortPlan(plan);
    else startQuiz(plan);
  };

  const handleStartShort = () => {
    setShortPlan(null);
    startQuiz(shortPlan);
  };

  const {
    mutate,
    error,
    reset,
    isPending,
    variables: loadingExamName,
  } = useExclusiveMutation({
    mutationFn: (examName) => dispatch(loadExamPlan(examName)),
    onSuccess: handlePlan,
  });

  return (
    <Screen gap={8} header={<Header title={t('features.exams')} />}>
      <ExamsBanner />
      {Object.entries(EXAMS).map(([name, { minuteCount }]) => (
        <PracticeRow
          key={name}
          {...EXAM_TILES[name]}
          sourceId={buildExamSourceId(name)}
          title={t(`exams.titles.${name}`)}
          disabled={isPending}
          onPress={() => mutate(name)}
          subtitle={
            isPending && loadingExamName === name
              ? t('common.loading')
              : t('exams.format', { questionCount: countExamQuestions(name), minuteCount })
          }
        />
      ))}
      {examResults.length > 0 && <SectionTitle title={t('exams.pastScores')} />}
      {examResults.map((result) => (
        <ListRow
          key={result.id}
          title={t(`exams.titles.${getExamName(result.sourceId)}`)}
          subtitle={[
            formatDate(getDhakaDate(Date.parse(result.completedAt))),
            result.isShortened && t('exams.shortened'),
          ]
            .filter(Boolean)
            .join(' · ')}
          trailing={<Tag label={t('exams.score', calculateExamScore(result))} />}
          onPress={() => navigation.navigate('ExamResult', { result: { id: result.id } })}
        />
      ))}
      {shortPlan && (
        <ShortExamDialog
          plan={shortPlan}
          onStart={handleStartShort}
          onClose={() => setShortPlan(null)}
        />
      )}
      {error && (
        <Dialog onClose={reset}>
          <ErrorView
            error={error}
            offlineMessage={t('content.offline')}
            onRetry={() => mutate(loadingExamName)}
          />
          <TextButton label={t('common.close')} onPress={reset} />
        </Dialog>
      )}
    </Screen>
  );
};

export default ExamsScreen;
