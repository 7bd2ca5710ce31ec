import { useTranslation } from 'react-i18next';

import { selectExamResults } from '../../../src/exams/examResultsSlice';
import { calculateExamScore, getExamName } from '../../../src/exams/mockExam';
import { useOpenedResult } from '../../../src/exams/useOpenedResult';
import { getGrammarPicture } from '../../../src/pictures/topicPictures';
import MockResultView from './MockResultView';

const ExamResultScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const outcome = route.params.result;
  const result = useOpenedResult(selectExamResults, outcome.id);
  return (
    <MockResultView
      title={t(`exams.titles.${getExamName(result.sourceId)}`)}
      result={result}
      outcome={outcome}
      scoreText={t('exams.score', calculateExamScore(result))}
      note={result.isShortened && t('exams.shortResult')}
      getTopicPicture={getGrammarPicture}
      onOpenTopic={(topicId) => navigation.navigate('GrammarTopic', { topicId })}
    />
  );
};

export default ExamResultScreen;
