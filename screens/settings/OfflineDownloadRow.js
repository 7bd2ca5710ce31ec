import { useContentDownload } from '../../src/content/contentQueries';
import { useLocale } from '../../src/i18n/useLocale';
import ListRow from '../../src/ui/ListRow';
import Notice from '../../src/ui/Notice';
import ProgressBar from '../../src/ui/ProgressBar';

const includeEveryChunk = () => true;

const OfflineDownloadRow = ({ isHiddenWhenComplete }) => {
  const { t, formatByteCount, describeError } = useLocale();
  const { missingByteCount, progress, isDownloading, error, startDownload } =
    useContentDownload(includeEveryChunk);

  if (missingByteCount === 0)
    return (
      !isHiddenWhenComplete && (
        <Notice icon="checkmark-circle" message={t('content.allDownloaded')} />
      )
    );

  return (
    <>
      <ListRow
        icon="download"
        title={t(isDownloading ? 'content.downloading' : 'content.downloadAll')}
        subtitle={t('content.downloadAllHint', { size: formatByteCount(missingByteCount) })}
        trailing={null}
        disabled={isDownloading}
        onPress={startDownload}
      />
      {isDownloading && (
        <ProgressBar progress={progress} label={t('content.downloading')} height={8} />
      )}
      {error && <Notice isError icon="cloud-offline" message={describeError(error)} />}
    </>
  );
};

export default OfflineDownloadRow;
