import { useSelector } from 'react-redux';

import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import Notice from '../../../src/ui/Notice';
import { selectQuestionStatus } from './useQuestionStatus';

const HandInNotices = ({ sittingId, questions }) => {
  const { t, formatLabel } = usePaperLabels();
  const selectLabels = (state, isIncluded) =>
    questions
      .filter((question) => isIncluded(selectQuestionStatus(state, sittingId, question)))
      .map(formatLabel)
      .join(', ');
  const unfinishedLabels = useSelector((state) => selectLabels(state, ({ isDone }) => !isDone));
  const flaggedLabels = useSelector((state) => selectLabels(state, ({ isFlagged }) => isFlagged));
  return (
    <>
      {Boolean(unfinishedLabels) && (
        <Notice icon="create" message={t('papers.unfinishedList', { labels: unfinishedLabels })} />
      )}
      {Boolean(flaggedLabels) && (
        <Notice icon="bookmark" message={t('papers.flaggedList', { labels: flaggedLabels })} />
      )}
    </>
  );
};

export default HandInNotices;
