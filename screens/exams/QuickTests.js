import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectExamResults } from '../../src/exams/examResultsSlice';
import { loadExamPlan } from '../../src/exams/loadExamPlan';
import {
  buildExamSourceId,
  calculateExamScore,
  countExamQuestions,
  EXAMS,
} from '../../src/exams/mockExam';
import { useLocale } from '../../src/i18n/useLocale';
import { useStartQuiz } from '../../src/player/useStartQuiz';
import Column from '../../src/ui/Column';
import Dialog from '../../src/ui/Dialog';
import ErrorView from '../../src/ui/ErrorView';
import ListRow from '../../src/ui/ListRow';
import SectionTitle from '../../src/ui/SectionTitle';
import Tag from '../../src/ui/Tag';
import TextButton from '../../src/ui/TextButton';
import { useToast } from '../../src/ui/ToastProvider';
import { useExclusiveMutation } from '../../src/ui/useExclusiveMutation';
import { getDhakaDate } from '../../utils/dhakaTime';
import PracticeRow from '../practice/PracticeRow';
import ShortExamDialog from './quick/ShortExamDialog';

const EXAM_TILES = {
  ssc: { picture: 'backpack', tint: 'blue' },
  hsc: { picture: 'graduation-cap', tint: 'violet' },
  job: { picture: 'briefcase', tint: 'orange' },
};

/** The short mock test of `examName`, with its past scores. */
const QuickTests = ({ examName }) => {
  const navigation = useNavigation();
  const { t, formatDate } = useLocale();
  const dispatch = useDispatch();
  const startQuiz = useStartQuiz();
  const showToast = useToast();
  const sourceId = buildExamSourceId(examName);
  const title = t(`exams.titles.${examName}`);
  const examResults = useSelector(selectExamResults).filter(
    (result) => result.sourceId === sourceId,
  );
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

  const { mutate, error, reset, isPending } = useExclusiveMutation({
    mutationFn: () => dispatch(loadExamPlan(examName)),
    onSuccess: handlePlan,
  });

  return (
    <Column gap={8}>
      <SectionTitle title={t('papers.quickTest')} />
      <PracticeRow
        {...EXAM_TILES[examName]}
        sourceId={sourceId}
        title={title}
        disabled={isPending}
        onPress={() => mutate()}
        subtitle={
          isPending
            ? t('common.loading')
            : t('exams.format', {
                questionCount: countExamQuestions(examName),
                minuteCount: EXAMS[examName].minuteCount,
              })
        }
      />
      {examResults.length > 0 && <SectionTitle title={t('exams.pastScores')} />}
      {examResults.map((result) => (
        <ListRow
          key={result.id}
          title={title}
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
          <ErrorView error={error} offlineMessage={t('content.offline')} onRetry={() => mutate()} />
          <TextButton label={t('common.close')} onPress={reset} />
        </Dialog>
      )}
    </Column>
  );
};

export default QuickTests;
