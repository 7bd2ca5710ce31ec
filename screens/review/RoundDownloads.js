import { useContentDownload } from '../../src/content/downloadQueries';
import { isDictionaryChunkId, isWordChunkId } from '../../src/dictionary/dictionaryChunks';
import { useLocale } from '../../src/i18n/useLocale';
import DownloadRow from '../../src/ui/DownloadRow';

const MissingContentRow = ({ name, isIncluded }) => {
  const { t, formatByteCount } = useLocale();
  const download = useContentDownload(isIncluded);
  return (
    download.missingCount > 0 && (
      <DownloadRow
        title={t(`review.downloads.${name}.title`)}
        hint={t(`review.downloads.${name}.hint`, {
          size: formatByteCount(download.missingByteCount),
        })}
        download={download}
      />
    )
  );
};

/** Offers what a round lacks, with its size. The large dictionary is a choice of its own. */
const RoundDownloads = ({ chunkIds }) => (
  <>
    <MissingContentRow
      name="words"
      isIncluded={(id) => chunkIds.includes(id) && !isWordChunkId(id)}
    />
    {chunkIds.some(isWordChunkId) && (
      <MissingContentRow name="dictionary" isIncluded={isDictionaryChunkId} />
    )}
  </>
);

export default RoundDownloads;
