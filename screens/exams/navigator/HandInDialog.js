import { useTranslation } from 'react-i18next';

import AppText from '../../../src/ui/AppText';
import Button from '../../../src/ui/Button';
import Column from '../../../src/ui/Column';
import Dialog from '../../../src/ui/Dialog';
import Mascot from '../../../src/ui/Mascot';

/** `children` say what is unfinished. */
const HandInDialog = ({ onConfirm, onClose, children }) => {
  const { t } = useTranslation();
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
      {children}
      <Button label={t('papers.confirmHandIn')} onPress={onConfirm} />
      <Button tone="plain" label={t('papers.keepWriting')} onPress={onClose} />
    </Dialog>
  );
};

export default HandInDialog;
