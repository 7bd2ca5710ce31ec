import { useSelector } from 'react-redux';

import { useContentDownload } from '../../src/content/downloadQueries';
import { selectDailyWordDays } from '../../src/dailyWord/dailyWordsSlice';
import { isWordChunkId } from '../../src/dictionary/dictionaryChunks';
import { useDictionary } from '../../src/dictionary/useDictionary';
import { useLocale } from '../../src/i18n/useLocale';
import DownloadRow from '../../src/ui/DownloadRow';
import ItemList from '../../src/ui/ItemList';
import DictionaryGate from './DictionaryGate';
import RemovedBookmarksView from './RemovedBookmarksView';
import WordRow from './WordRow';

const renderWord = ({ item }) => <WordRow entry={item} />;

const RemainingWordsRow = ({ count }) => {
  const { t, formatByteCount } = useLocale();
  const download = useContentDownload(isWordChunkId);
  return (
    <DownloadRow
      title={t('bookmarks.needsDictionary', { count })}
      hint={formatByteCount(download.missingByteCount)}
      download={download}
    />
  );
};

const BookmarkedWordList = ({ ids }) => {
  const { data: index } = useDictionary();
  const days = useSelector(selectDailyWordDays);
  const findDailyWord = (id) => days.find(({ word }) => word.id === id)?.word;
  const dailyWords = ids.map(findDailyWord).filter(Boolean);

  if (!index && dailyWords.length > 0) {
    const remainingCount = ids.length - dailyWords.length;
    const header =
      index === null && remainingCount > 0 ? <RemainingWordsRow count={remainingCount} /> : null;
    return <ItemList data={dailyWords} renderItem={renderWord} ListHeaderComponent={header} />;
  }
  return (
    <DictionaryGate>
      {({ findById }) => (
        <ItemList
          data={ids.map((id) => findById(id) ?? findDailyWord(id)).filter(Boolean)}
          renderItem={renderWord}
          ListEmptyComponent={RemovedBookmarksView}
        />
      )}
    </DictionaryGate>
  );
};

export default BookmarkedWordList;
