import { useContentDownload } from '../../src/content/downloadQueries';
import { isDictionaryChunkId, isWordChunkId } from '../../src/dictionary/dictionaryChunks';
import { useLocale } from '../../src/i18n/useLocale';
import DownloadRow from '../../src/ui/DownloadRow';

/** Offers what a downloaded dictionary lacks on mobile data: a large update, or the entries' pictures. */
const DictionaryUpdateOffer = () => {
  const { t, formatByteCount } = useLocale();
  const download = useContentDownload(isDictionaryChunkId);
  const lacksWords = useContentDownload(isWordChunkId).missingCount > 0;
  if (download.missingCount === 0) return null;
  const size = formatByteCount(download.missingByteCount);
  return (
    <DownloadRow
      title={t(lacksWords ? 'dictionary.updateTitle' : 'dictionary.picturesTitle')}
      hint={t(lacksWords ? 'dictionary.updateHint' : 'dictionary.picturesHint', { size })}
      download={download}
    />
  );
};

export default DictionaryUpdateOffer;
