import { useContentDownload } from '../../src/content/downloadQueries';
import { isDictionaryChunkId } from '../../src/dictionary/dictionaryChunks';
import { useLocale } from '../../src/i18n/useLocale';
import DownloadRow from '../../src/ui/DownloadRow';
import ItemList from '../../src/ui/ItemList';
import DictionaryGate from './DictionaryGate';
import RemovedBookmarksView from './RemovedBookmarksView';
import { useBookmarkedWords } from './useBookmarkedWords';
import WordRow from './WordRow';

const renderWord = ({ item }) => <WordRow entry={item} />;

const RemainingWordsRow = ({ count }) => {
  const { t, formatByteCount } = useLocale();
  const download = useContentDownload(isDictionaryChunkId);
  return (
    <DownloadRow
      title={t('bookmarks.needsDictionary', { count })}
      hint={formatByteCount(download.missingByteCount)}
      download={download}
    />
  );
};

const BookmarkedWordList = ({ ids }) => {
  const { index, words } = useBookmarkedWords(ids);

  if (!index && words.length > 0) {
    const remainingCount = ids.length - words.length;
    const header =
      index === null && remainingCount > 0 ? <RemainingWordsRow count={remainingCount} /> : null;
    return <ItemList data={words} renderItem={renderWord} ListHeaderComponent={header} />;
  }
  return (
    <DictionaryGate>
      {() => (
        <ItemList data={words} renderItem={renderWord} ListEmptyComponent={RemovedBookmarksView} />
      )}
    </DictionaryGate>
  );
};

export default BookmarkedWordList;
