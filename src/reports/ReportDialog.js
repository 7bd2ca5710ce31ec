import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Dialog from '../ui/Dialog';
import ListRow from '../ui/ListRow';
import Mascot from '../ui/Mascot';
import Row from '../ui/Row';
import { useToast } from '../ui/ToastProvider';
import { submitReport } from './submitReport';

const REASONS_BY_TARGET_TYPE = {
  exercise: ['answer_was_right', 'wrong_meaning', 'audio_problem'],
  exam_paper: ['answer_was_right', 'incorrect'],
  word: ['wrong_meaning', 'audio_problem'],
  phrase_pack: ['wrong_meaning', 'audio_problem'],
  role_play: ['wrong_meaning', 'audio_problem'],
  letter_lesson: ['wrong_meaning', 'audio_problem'],
  speaking_question: ['wrong_meaning', 'audio_problem'],
  reading: ['wrong_meaning'],
  bank_topic: ['incorrect'],
  teacher_reply: ['incorrect', 'offensive'],
  ad: ['unsuitable_ad', 'misleading_ad'],
  display_name: ['offensive_name', 'impersonation'],
};

/** `answerText` is the learner's answer that was marked wrong, if there is one. */
const ReportDialog = ({ title, targetType, targetId, answerText, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const reasons = REASONS_BY_TARGET_TYPE[targetType].filter(
    (reason) => reason !== 'answer_was_right' || answerText,
  );

  const handleReport = (reason) => {
    dispatch(submitReport({ targetType, targetId, reason, answerText }));
    onClose();
    showToast(t('report.thanks'));
  };

  return (
    <Dialog onClose={onClose}>
      <Row gap={12}>
        <Mascot pose="search" size={64} />
        <AppText role="heading" variant="heading">
          {title ?? t('report.title')}
        </AppText>
      </Row>
      {reasons.map((reason) => (
        <ListRow
          key={reason}
          title={t(`report.reasons.${reason}`)}
          onPress={() => handleReport(reason)}
        />
      ))}
      <Button tone="plain" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
};

export default ReportDialog;
