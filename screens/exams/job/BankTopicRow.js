import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectTopicProgress } from '../../../src/bank/bankSlices';
import { useLocale } from '../../../src/i18n/useLocale';
import { getBankPicture } from '../../../src/pictures/topicPictures';
import ListRow from '../../../src/ui/ListRow';
import ProgressBar from '../../../src/ui/ProgressBar';

/** Returns how much of a topic's `total` questions the learner has seen, or null for none. */
export const useTopicProgress = (topicId, total) => {
  const progress = useSelector((state) => selectTopicProgress(state)[topicId]);
  if (!progress) return null;
  // An editor may have removed questions that were answered.
  const seenCount = Math.min(progress.seenCount, total);
  return { total, seenCount, correctCount: Math.min(progress.correctCount, seenCount) };
};

const BankTopicRow = ({ summary, tint, missingByteCount }) => {
  const { t, getLocalisedField, formatByteCount } = useLocale();
  const navigation = useNavigation();
  const { id, exerciseCount, noteCount } = summary;
  const progress = useTopicProgress(id, exerciseCount);
  const title = getLocalisedField(summary, 'title');
  const details = [
    progress
      ? t('bank.progress', progress)
      : t('bank.questionCount', { questionCount: exerciseCount }),
    noteCount > 0 && t('bank.withNotes'),
    missingByteCount > 0 && formatByteCount(missingByteCount),
  ];
  return (
    <ListRow
      isFlat
      picture={getBankPicture(id)}
      tint={tint}
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('BankTopic', { topicId: id })}
    >
      {progress && (
        <ProgressBar progress={progress.correctCount / exerciseCount} label={title} height={8} />
      )}
    </ListRow>
  );
};

export default BankTopicRow;
