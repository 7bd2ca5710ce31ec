import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import BookmarkButton from '../../src/bookmarks/BookmarkButton';
import { useChunks } from '../../src/content/contentQueries';
import { selectDailyWordById } from '../../src/dailyWord/dailyWordsSlice';
import { useDictionary } from '../../src/dictionary/useDictionary';
import ReportButton from '../../src/reports/ReportButton';
import AddToReviewButton from '../../src/review/AddToReviewButton';
import { buildEntrySource } from '../../src/review/cardSources';
import { useSharing } from '../../src/sharing/useSharing';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import IconButton from '../../src/ui/IconButton';
import Screen from '../../src/ui/Screen';
import SectionTitle from '../../src/ui/SectionTitle';
import DictionaryGate from './DictionaryGate';
import MissingWordView from './MissingWordView';
import WordDetails from './WordDetails';
import WordRow from './WordRow';

const formatForSharing = ({ headword, pos, meaningBn, examples: [example] }) =>
  `${headword} (${pos}): ${meaningBn}\n${example.textEn}\n${example.textBn}\n\nMoyna`;

const WordEntryScreen = ({ route }) => {
  const { t } = useTranslation();
  const { wordId } = route.params;
  const sharing = useSharing();
  const { data: index } = useDictionary();
  const entry = index?.findById(wordId);
  const chunkQuery = useChunks(entry ? [entry.chunkId] : []);
  const dailyWord = useSelector((state) => selectDailyWordById(state, wordId));
  const word = chunkQuery.data?.find(({ id }) => id === wordId) ?? dailyWord;

  if (!word) {
    return (
      <Screen header={<Header />}>
        <DictionaryGate>
          {() =>
            entry ? (
              <ContentGate query={chunkQuery} select={() => null} />
            ) : (
              <MissingWordView wordId={wordId} />
            )
          }
        </DictionaryGate>
      </Screen>
    );
  }

  const otherEntries =
    index
      ?.findByHeadword(word.headword)
      .filter(({ id, headword }) => id !== wordId && headword === word.headword) ?? [];
  const header = (
    <Header>
      <ReportButton targetType="word" targetId={wordId} color="text" />
      <IconButton
        icon="share-social-outline"
        label={t('common.share')}
        onPress={() => sharing.shareText(formatForSharing(word))}
      />
      <BookmarkButton targetType="word" targetId={wordId} />
    </Header>
  );

  return (
    <Screen header={header} footer={<AddToReviewButton source={buildEntrySource(word)} />}>
      <WordDetails word={word} />
      {otherEntries.length > 0 && <SectionTitle title={t('dictionary.otherUses')} />}
      {otherEntries.map((otherEntry) => (
        <WordRow key={otherEntry.id} entry={otherEntry} />
      ))}
    </Screen>
  );
};

export default WordEntryScreen;
