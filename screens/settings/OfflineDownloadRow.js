import { useContentDownload } from '../../src/content/downloadQueries';
import { useLocale } from '../../src/i18n/useLocale';
import DownloadRow from '../../src/ui/DownloadRow';
import Notice from '../../src/ui/Notice';

const includeEveryChunk = () => true;

const OfflineDownloadRow = ({ isHiddenWhenComplete }) => {
  const { t, formatByteCount } = useLocale();
  const download = useContentDownload(includeEveryChunk);
  const { missingByteCount } = download;

  if (missingByteCount === 0)
    return (
      !isHiddenWhenComplete && (
        <Notice icon="checkmark-circle" message={t('content.allDownloaded')} />
      )
    );

  return (
    <DownloadRow
      title={t('content.downloadAll')}
      hint={t('content.downloadAllHint', { size: formatByteCount(missingByteCount) })}
      download={download}
    />
  );
};

export default OfflineDownloadRow;
