import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../src/ui/Button';
import Dialog from '../../src/ui/Dialog';
import TextButton from '../../src/ui/TextButton';
import DialogueLines from './DialogueLines';

const DialogueButton = ({ lines, style }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextButton
        icon="chatbubbles-outline"
        label={t('player.showDialogue')}
        style={style}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog onClose={() => setIsOpen(false)}>
          <DialogueLines lines={lines} />
          <Button label={t('common.close')} onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
};

export default DialogueButton;
