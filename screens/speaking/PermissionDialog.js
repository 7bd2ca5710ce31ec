import { useTranslation } from 'react-i18next';

import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Column from '../../src/ui/Column';
import Dialog from '../../src/ui/Dialog';
import Mascot from '../../src/ui/Mascot';

/** Gives the reason for the microphone before the system asks, or the way back after a refusal. */
const PermissionDialog = ({ recording: { status, start, discard, openSettings }, onDecline }) => {
  const { t } = useTranslation();
  const isDenied = status === 'denied';

  const handleOpenSettings = () => {
    discard();
    openSettings();
  };

  return (
    <Dialog onClose={discard}>
      <Column gap={8} isCentered>
        <Mascot pose={isDenied ? 'listening' : 'speaking'} size={120} hasDisc />
        <AppText role="heading" variant="heading" isCentered>
          {t(`recording.${status}.title`)}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t(`recording.${status}.message`)}
        </AppText>
      </Column>
      <Button
        label={t(`recording.${status}.action`)}
        onPress={isDenied ? handleOpenSettings : start}
      />
      <Button tone="plain" label={t('recording.continueWithout')} onPress={onDecline} />
    </Dialog>
  );
};

export default PermissionDialog;
