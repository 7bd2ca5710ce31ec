import { useLocale } from '../i18n/useLocale';
import Button from './Button';
import DownloadProgress from './DownloadProgress';
import MessageView from './MessageView';
import Notice from './Notice';

/** Offers an optional download with its size. `download` comes from useContentDownload. */
const DownloadView = ({ title, download }) => {
  const { t, formatByteCount, describeError } = useLocale();
  const { missingByteCount, isDownloading, error, startDownload } = download;
  if (isDownloading) {
    return (
      <MessageView
        pose={error ? 'offline' : 'download'}
        title={t('content.downloading')}
        message={t('content.downloadContinues')}
      >
        <DownloadProgress download={download} />
      </MessageView>
    );
  }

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
      <Button icon="download" label={label} onPress={startDownload} />
    </MessageView>
  );
};

export default DownloadView;
