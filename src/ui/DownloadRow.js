import { useLocale } from '../i18n/useLocale';
import DownloadProgress from './DownloadProgress';
import ListRow from './ListRow';
import Notice from './Notice';

/** Offers an optional download in a list. `hint` names its size, and `download` comes from a download hook. */
const DownloadRow = ({ title, hint, download, ...rowProps }) => {
  const { t, describeError } = useLocale();
  const { isDownloading, error, startDownload } = download;
  return (
    <>
      <ListRow
        icon="download"
        title={isDownloading ? t('content.downloading') : title}
        subtitle={isDownloading ? title : hint}
        trailing={null}
        disabled={isDownloading}
        onPress={startDownload}
        {...rowProps}
      />
      {isDownloading && <DownloadProgress download={download} />}
      {!isDownloading && error && (
        <Notice isError icon="cloud-offline" message={describeError(error)} />
      )}
    </>
  );
};

export default DownloadRow;
