import { useContentDownload } from '../../src/content/downloadQueries';
import { useLocale } from '../../src/i18n/useLocale';
import { searchPhrases } from '../../src/speaking/searchPhrases';
import { buildPhraseLine, isPackChunk } from '../../src/speaking/speakingChunks';
import { useDownloadedPacks } from '../../src/speaking/speakingQueries';
import DownloadRow from '../../src/ui/DownloadRow';
import ItemList from '../../src/ui/ItemList';
import MessageView from '../../src/ui/MessageView';
import PhraseCard from './PhraseCard';

const PhraseSearchResults = ({ summaries, query }) => {
  const { t, getLocalisedField, formatByteCount } = useLocale();
  const { data: packs = [], isFetching } = useDownloadedPacks(summaries);
  const download = useContentDownload(isPackChunk);
  const isPartial = download.missingCount > 0;

  return (
    <ItemList
      data={searchPhrases(packs, query)}
      keyExtractor={({ phrase }) => phrase.id}
      ListHeaderComponent={
        isPartial && (
          <DownloadRow
            tone="study"
            title={t('phrasebook.downloadAll')}
            hint={t('phrasebook.downloadAllHint', {
              count: download.missingCount,
              size: formatByteCount(download.missingByteCount),
            })}
            download={download}
          />
        )
      }
      ListEmptyComponent={
        !isFetching && (
          <MessageView
            pose="search"
            title={t(isPartial ? 'phrasebook.noDownloadedResults' : 'phrasebook.noResults')}
            message={t(isPartial ? 'phrasebook.downloadFirst' : 'phrasebook.searchHint')}
          />
        )
      }
      renderItem={({ item: { pack, phrase } }) => (
        <PhraseCard
          line={buildPhraseLine(pack, phrase)}
          caption={getLocalisedField(pack, 'title')}
        />
      )}
    />
  );
};

export default PhraseSearchResults;
