import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../src/ui/Button';
import Dialog from '../../src/ui/Dialog';
import TextButton from '../../src/ui/TextButton';

/** Shows `children`, the text or dialogue that a question is about, in a dialog. */
const SourceButton = ({ icon, label, style, children }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextButton icon={icon} label={label} style={style} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog onClose={() => setIsOpen(false)}>
          {children}
          <Button label={t('common.close')} onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
};

export default SourceButton;
