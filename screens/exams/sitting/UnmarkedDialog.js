import { useTranslation } from 'react-i18next';

import ConfirmationModal from '../../../src/ui/ConfirmationModal';

/** Asks before `count` answers that the learner has not marked are recorded as 0. */
const UnmarkedDialog = ({ count, onConfirm, onCancel }) => {
  const { t } = useTranslation();
  return (
    <ConfirmationModal
      title={t('papers.unmarkedTitle', { count })}
      message={t('papers.unmarkedMessage')}
      cancelLabel={t('papers.keepMarking')}
      confirmLabel={t('papers.finishUnmarked')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
};

export default UnmarkedDialog;
