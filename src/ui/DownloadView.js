import { useLocale } from '../i18n/useLocale';
import Button from './Button';
import MessageView from './MessageView';
import Notice from './Notice';
import ProgressBar from './ProgressBar';

/** Offers an optional download with its size. `download` comes from useContentDownload. */
const DownloadView = ({
  title,
  download: { missingByteCount, progress, isDownloading, error, startDownload },
}) => {
  const { t, formatByteCount, describeError } = useLocale();
  const label =
    missingByteCount > 0
      ? t('content.downloadWithSize', { size: formatByteCount(missingByteCount) })
      : t('content.download');
  const errorPose = error?.code === 'unreachable' ? 'offline' : 'error';
  return (
    <MessageView
      pose={error ? errorPose : 'download'}
      title={title}
      message={t('content.downloadOnce')}
    >
      {error && <Notice isError icon="cloud-offline" message={describeError(error)} />}
      {progress > 0 && <ProgressBar progress={progress} label={t('content.downloading')} />}
      <Button
        icon="download"
        label={isDownloading ? t('content.downloading') : label}
        isBusy={isDownloading}
        onPress={startDownload}
      />
    </MessageView>
  );
};

export default DownloadView;
