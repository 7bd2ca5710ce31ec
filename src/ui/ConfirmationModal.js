import AppText from './AppText';
import Button from './Button';
import Column from './Column';
import Dialog from './Dialog';
import Mascot from './Mascot';
import Notice from './Notice';

const ConfirmationModal = ({
  title,
  message,
  error,
  confirmLabel,
  cancelLabel,
  isBusy,
  onConfirm,
  onCancel,
}) => (
  <Dialog onClose={() => !isBusy && onCancel()}>
    <Column gap={8} isCentered>
      <Mascot pose="sad" size={96} />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </Column>
    {Boolean(error) && <Notice isError icon="alert-circle" message={error} />}
    <Button label={cancelLabel} isDisabled={isBusy} onPress={onCancel} />
    <Button tone="wrong" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
  </Dialog>
);

export default ConfirmationModal;
