import { useContentDownload } from '../../src/content/downloadQueries';
import { isDictionaryChunkId } from '../../src/dictionary/dictionaryChunks';
import { useLocale } from '../../src/i18n/useLocale';
import DownloadRow from '../../src/ui/DownloadRow';

const DictionaryOffer = () => {
  const { t, formatByteCount } = useLocale();
  const download = useContentDownload(isDictionaryChunkId);
  return (
    <DownloadRow
      title={t('dictionary.downloadTitle')}
      hint={t('dictionary.downloadHint', { size: formatByteCount(download.missingByteCount) })}
      download={download}
    />
  );
};

export default DictionaryOffer;
