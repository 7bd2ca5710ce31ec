import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../ui/IconButton';
import ReportDialog from './ReportDialog';

/** `target` holds the props of ReportDialog. */
const ReportButton = ({ color = 'textSecondary', ...target }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="flag-outline"
        color={color}
        label={t('report.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReportDialog {...target} onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default ReportButton;
