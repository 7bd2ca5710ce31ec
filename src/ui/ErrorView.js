import { useLocale } from '../i18n/useLocale';
import Button from './Button';
import MessageView from './MessageView';

/** `offlineMessage` says what this screen needs a connection for. */
const ErrorView = ({ error, offlineMessage, onRetry }) => {
  const { t, describeError } = useLocale();
  const isOffline = error.code === 'unreachable';
  return (
    <MessageView
      pose={isOffline ? 'offline' : 'error'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
      message={(isOffline && offlineMessage) || describeError(error)}
    >
      <Button tone="plain" icon="refresh" label={t('common.retry')} onPress={() => onRetry()} />
    </MessageView>
  );
};

export default ErrorView;
