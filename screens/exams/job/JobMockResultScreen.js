import { selectJobMockResults } from '../../../src/bank/bankSlices';
import { calculateJobMockMarks } from '../../../src/bank/jobMockMarks';
import { useOpenedResult } from '../../../src/exams/useOpenedResult';
import { useLocale } from '../../../src/i18n/useLocale';
import { getBankPicture } from '../../../src/pictures/topicPictures';
import MockResultView from '../quick/MockResultView';

const JobMockResultScreen = ({ navigation, route }) => {
  const { t, getLocalisedField } = useLocale();
  const outcome = route.params.result;
  const result = useOpenedResult(selectJobMockResults, outcome.id);
  const marks = calculateJobMockMarks(result);
  return (
    <MockResultView
      title={getLocalisedField(result, 'title')}
      result={result}
      outcome={outcome}
      scoreText={t('bank.marks', marks)}
      note={t('bank.breakdown', marks)}
      getTopicPicture={getBankPicture}
      onOpenTopic={(topicId) => navigation.navigate('BankTopic', { topicId })}
    />
  );
};

export default JobMockResultScreen;
