import { useContentDownload } from '../../../src/content/downloadQueries';
import { useLocale } from '../../../src/i18n/useLocale';
import { buildPaperChunkId } from '../../../src/papers/paperChunks';
import DownloadRow from '../../../src/ui/DownloadRow';

/** Offers those of `papers` that are not on the phone, with their size. */
const PaperDownloadRow = ({ papers }) => {
  const { t, formatByteCount } = useLocale();
  const chunkIds = papers.map(({ id }) => buildPaperChunkId(id));
  const download = useContentDownload((id) => chunkIds.includes(id));
  return (
    download.missingCount > 0 && (
      <DownloadRow
        title={t('papers.downloadPapers', { count: download.missingCount })}
        hint={t('content.downloadAllHint', { size: formatByteCount(download.missingByteCount) })}
        download={download}
      />
    )
  );
};

export default PaperDownloadRow;
