import { useTranslation } from 'react-i18next';

import BookmarkButton from '../../src/bookmarks/BookmarkButton';
import ReportButton from '../../src/reports/ReportButton';
import AddToReviewButton from '../../src/review/AddToReviewButton';
import { buildEntrySource } from '../../src/review/cardSources';
import { useSharing } from '../../src/sharing/useSharing';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import IconButton from '../../src/ui/IconButton';
import Screen from '../../src/ui/Screen';
import DictionaryGate from './DictionaryGate';
import EntryHeading from './EntryHeading';
import LinkedWords from './LinkedWords';
import MeaningCard from './MeaningCard';
import MissingWordView from './MissingWordView';
import PhraseList from './PhraseList';
import { useWordEntry } from './useWordEntry';
import WordBanner from './WordBanner';
import WordForms from './WordForms';
import WordRow from './WordRow';

const formatForSharing = ({ headword, pos, meaningBn, examples: [example] }) =>
  `${headword} (${pos}): ${meaningBn}\n${example.textEn}\n${example.textBn}\n\nMoyna`;

const EntryPlaceholder = ({ params, entryState: { index, isIndexed, chunkQuery, lookup } }) => {
  if (isIndexed) return <ContentGate query={chunkQuery} select={() => null} />;
  if (index === null && !lookup.isError) return <ContentGate query={lookup} select={() => null} />;
  return <DictionaryGate>{() => <MissingWordView params={params} />}</DictionaryGate>;
};

/** `route.params` has a `wordId`, or a `link` of {headword, pos}. */
const WordEntryScreen = ({ route }) => {
  const { t } = useTranslation();
  const sharing = useSharing();
  const entryState = useWordEntry(route.params);
  const { index, word, picture, phraseIndex, otherEntries } = entryState;

  if (!word) {
    return (
      <Screen header={<Header />}>
        <EntryPlaceholder params={route.params} entryState={entryState} />
      </Screen>
    );
  }

  const header = (
    <Header>
      <ReportButton targetType="word" targetId={word.id} color="text" />
      <IconButton
        icon="share-social-outline"
        label={t('common.share')}
        onPress={() => sharing.shareText(formatForSharing(word))}
      />
      <BookmarkButton targetType="word" targetId={word.id} />
    </Header>
  );

  return (
    <Screen header={header} footer={<AddToReviewButton source={buildEntrySource(word)} />}>
      <WordBanner word={word} picture={picture} />
      <MeaningCard word={word} />
      <LinkedWords word={word} index={index} />
      {phraseIndex && <PhraseList word={word} index={phraseIndex} />}
      <WordForms word={word} />
      {otherEntries.length > 0 && <EntryHeading title={t('dictionary.otherUses')} />}
      {otherEntries.map((otherEntry) => (
        <WordRow key={otherEntry.id} entry={otherEntry} />
      ))}
    </Screen>
  );
};

export default WordEntryScreen;
