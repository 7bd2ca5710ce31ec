import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Dialog from '../ui/Dialog';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';
import { useToast } from '../ui/ToastProvider';
import { submitReport } from './submitReport';

const REASONS_BY_TARGET_TYPE = {
  exercise: ['answer_was_right', 'wrong_meaning', 'audio_problem'],
  word: ['wrong_meaning', 'audio_problem'],
  teacher_reply: ['incorrect', 'offensive'],
};

/** `answerText` is the learner's answer that was marked wrong, if there is one. */
const ReportButton = ({ targetType, targetId, answerText, color = 'textSecondary' }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const reasons = REASONS_BY_TARGET_TYPE[targetType].filter(
    (reason) => reason !== 'answer_was_right' || answerText,
  );
  const handleClose = () => setIsOpen(false);

  const handleReport = (reason) => {
    dispatch(submitReport({ targetType, targetId, reason, answerText }));
    handleClose();
    showToast(t('report.thanks'));
  };

  return (
    <>
      <IconButton
        icon="flag-outline"
        color={color}
        label={t('report.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog onClose={handleClose}>
          <AppText role="heading" variant="heading">
            {t('report.title')}
          </AppText>
          {reasons.map((reason) => (
            <ListRow
              key={reason}
              title={t(`report.reasons.${reason}`)}
              onPress={() => handleReport(reason)}
            />
          ))}
          <Button tone="plain" label={t('common.cancel')} onPress={handleClose} />
        </Dialog>
      )}
    </>
  );
};

export default ReportButton;
