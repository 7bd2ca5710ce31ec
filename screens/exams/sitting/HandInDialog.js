import { useSelector } from 'react-redux';

import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import AppText from '../../../src/ui/AppText';
import Button from '../../../src/ui/Button';
import Column from '../../../src/ui/Column';
import Dialog from '../../../src/ui/Dialog';
import Mascot from '../../../src/ui/Mascot';
import Notice from '../../../src/ui/Notice';
import { selectQuestionStatus } from './useQuestionStatus';

const HandInDialog = ({ sittingId, questions, onConfirm, onClose }) => {
  const { t, formatLabel } = usePaperLabels();
  const selectLabels = (state, isIncluded) =>
    questions
      .filter((question) => isIncluded(selectQuestionStatus(state, sittingId, question)))
      .map(formatLabel)
      .join(', ');
  const unfinishedLabels = useSelector((state) => selectLabels(state, ({ isDone }) => !isDone));
  const flaggedLabels = useSelector((state) => selectLabels(state, ({ isFlagged }) => isFlagged));
  return (
    <Dialog onClose={onClose}>
      <Column gap={4} isCentered>
        <Mascot pose="idle" size={80} hasDisc />
        <AppText role="heading" variant="heading" isCentered>
          {t('papers.handInTitle')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('papers.handInMessage')}
        </AppText>
      </Column>
      {Boolean(unfinishedLabels) && (
        <Notice icon="create" message={t('papers.unfinishedList', { labels: unfinishedLabels })} />
      )}
      {Boolean(flaggedLabels) && (
        <Notice icon="bookmark" message={t('papers.flaggedList', { labels: flaggedLabels })} />
      )}
      <Button label={t('papers.confirmHandIn')} onPress={onConfirm} />
      <Button tone="plain" label={t('papers.keepWriting')} onPress={onClose} />
    </Dialog>
  );
};

export default HandInDialog;
