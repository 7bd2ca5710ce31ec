import { useContentDownload } from '../../src/content/downloadQueries';
import { isDictionaryChunkId, isWordChunkId } from '../../src/dictionary/dictionaryChunks';
import { useLocale } from '../../src/i18n/useLocale';
import DownloadRow from '../../src/ui/DownloadRow';

/** Offers what the phone lacks of the dictionary: all of it, or with `isUpdate`, the changes that wait for Wi-Fi. */
const DictionaryOffer = ({ isUpdate }) => {
  const { t, formatByteCount } = useLocale();
  const download = useContentDownload(isUpdate ? isWordChunkId : isDictionaryChunkId);
  if (isUpdate && download.missingByteCount === 0) return null;
  const size = formatByteCount(download.missingByteCount);
  return (
    <DownloadRow
      title={t(isUpdate ? 'dictionary.updateTitle' : 'dictionary.downloadTitle')}
      hint={t(isUpdate ? 'dictionary.updateHint' : 'dictionary.downloadHint', { size })}
      download={download}
    />
  );
};

export default DictionaryOffer;
