import { useTranslation } from 'react-i18next';

import { countExamQuestions, getExamName } from '../../../src/exams/mockExam';
import Button from '../../../src/ui/Button';
import Dialog from '../../../src/ui/Dialog';
import MessageView from '../../../src/ui/MessageView';
import { MINUTE_MS } from '../../../utils/dhakaTime';

/** Says how short the mock test of `plan` is, before it starts. */
const ShortExamDialog = ({ plan: { sourceId, exercises, timeLimitMs }, onStart, onClose }) => {
  const { t } = useTranslation();
  return (
    <Dialog onClose={onClose}>
      <MessageView
        pose="offline"
        title={t('exams.shortTitle', {
          questionCount: exercises.length,
          total: countExamQuestions(getExamName(sourceId)),
        })}
        message={t('exams.shortMessage', { minuteCount: timeLimitMs / MINUTE_MS })}
      />
      <Button label={t('exams.startShort')} onPress={onStart} />
      <Button tone="plain" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
};

export default ShortExamDialog;
