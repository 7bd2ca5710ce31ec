import { useMutation } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';

import { selectExamResults } from '../../src/exams/examResultsSlice';
import { loadExamPlan } from '../../src/exams/loadExamPlan';
import {
  buildExamSourceId,
  countExamQuestions,
  EXAMS,
  getExamName,
} from '../../src/exams/mockExam';
import { useLocale } from '../../src/i18n/useLocale';
import { calculateScore } from '../../src/player/quiz';
import { useStartQuiz } from '../../src/player/useStartQuiz';
import Header from '../../src/ui/Header';
import ListRow from '../../src/ui/ListRow';
import Notice from '../../src/ui/Notice';
import Screen from '../../src/ui/Screen';
import SectionTitle from '../../src/ui/SectionTitle';
import Tag from '../../src/ui/Tag';
import { useToast } from '../../src/ui/ToastProvider';
import { getDhakaDate } from '../../utils/dhakaTime';
import PracticeRow from './PracticeRow';

const EXAM_TILES = {
  ssc: { icon: 'school', color: 'dictionary' },
  hsc: { icon: 'library', color: 'writing' },
  job: { icon: 'briefcase', color: 'twisters' },
};

const ExamsScreen = ({ navigation }) => {
  const { t, formatDate, describeError } = useLocale();
  const dispatch = useDispatch();
  const startQuiz = useStartQuiz();
  const showToast = useToast();
  const examResults = useSelector(selectExamResults);
  const {
    mutate,
    error,
    isPending,
    variables: loadingExamName,
  } = useMutation({
    mutationFn: (examName) => dispatch(loadExamPlan(examName)),
    onSuccess: (plan) =>
      plan.exercises.length > 0 ? startQuiz(plan) : showToast(t('content.emptyTitle')),
  });

  return (
    <Screen gap={8} header={<Header title={t('features.exams')} />}>
      <Notice message={t('exams.disclaimer')} />
      {error && (
        <Notice
          isError
          icon="cloud-offline"
          message={error.code === 'unreachable' ? t('content.offline') : describeError(error)}
        />
      )}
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
          subtitle={formatDate(getDhakaDate(Date.parse(result.completedAt)))}
          trailing={<Tag label={t('exams.score', calculateScore(result))} />}
          onPress={() => navigation.navigate('ExamResult', { result: { id: result.id } })}
        />
      ))}
    </Screen>
  );
};

export default ExamsScreen;
