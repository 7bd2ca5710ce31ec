import { useClipDownload } from '../../src/content/downloadQueries';
import { useLocale } from '../../src/i18n/useLocale';
import DownloadRow from '../../src/ui/DownloadRow';
import Notice from '../../src/ui/Notice';

const ClipDownloadRow = ({ items }) => {
  const { t, formatByteCount } = useLocale();
  const download = useClipDownload(items);
  const { missingCount, missingByteCount } = download;

  if (missingCount === 0)
    return <Notice icon="checkmark-circle" message={t('listening.downloaded')} />;
  return (
    <DownloadRow
      tone="study"
      color="dictionary"
      title={t('listening.download')}
      hint={t('listening.downloadSize', {
        count: missingCount,
        size: formatByteCount(missingByteCount),
      })}
      download={download}
    />
  );
};

export default ClipDownloadRow;
