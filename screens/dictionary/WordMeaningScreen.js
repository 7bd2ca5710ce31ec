import { useDictionary } from '../../src/dictionary/useDictionary';
import { useWordLookup } from '../../src/dictionary/useWordLookup';
import { useLocale } from '../../src/i18n/useLocale';
import AddToReviewButton from '../../src/review/AddToReviewButton';
import { buildEntrySource } from '../../src/review/cardSources';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Notice from '../../src/ui/Notice';
import Sheet from '../../src/ui/Sheet';
import Skeleton from '../../src/ui/Skeleton';
import ContractionCard from './ContractionCard';
import DictionaryGate from './DictionaryGate';
import DictionaryOffer from './DictionaryOffer';
import WordRow from './WordRow';

const NOTED_MATCH_TYPES = ['phrase', 'part', 'misspelt'];

/** The sheet that opens when a word in an example, explanation or model answer is tapped. */
const WordMeaningScreen = ({ navigation, route }) => {
  const { t } = useLocale();
  const isDictionaryAbsent = useDictionary().data === null;
  const lookup = useWordLookup(route.params.text, {
    isEnabled: isDictionaryAbsent,
    includesPhrases: /^ [A-Za-z]/.test(route.params.after),
  });
  const word = route.params.text.replace(/['’]s$/, '');

  const renderEntries = (index) => {
    const { entries, contraction } = index.findInContext(route.params);
    const isListed = entries.some(({ matchType }) => !NOTED_MATCH_TYPES.includes(matchType));
    return (
      <>
        {contraction && <ContractionCard contraction={contraction} />}
        {!isListed && (
          <AppText variant="heading" isCentered>
            {t('dictionary.noResults', { query: word })}
          </AppText>
        )}
        {entries.map((entry) => (
          <WordRow
            key={entry.id}
            entry={entry}
            action={<AddToReviewButton isIconOnly source={buildEntrySource(entry)} />}
            note={
              NOTED_MATCH_TYPES.includes(entry.matchType) &&
              t(`dictionary.rowNotes.${entry.matchType}`)
            }
          />
        ))}
        {!isListed && (
          <Button
            tone="plain"
            label={t('dictionary.askToAdd')}
            onPress={() => navigation.replace('WordRequest', { word })}
          />
        )}
      </>
    );
  };

  const renderContent = () => {
    if (!isDictionaryAbsent) return <DictionaryGate>{renderEntries}</DictionaryGate>;
    if (!lookup.data && !lookup.isError) return <Skeleton />;
    return (
      <>
        {lookup.data ? (
          renderEntries(lookup.data.index)
        ) : (
          <>
            <Notice icon="cloud-offline" message={t('dictionary.lookupFailed', { word })} />
            <Button label={t('common.retry')} onPress={() => lookup.refetch()} />
          </>
        )}
        <DictionaryOffer />
      </>
    );
  };

  return <Sheet onClose={navigation.goBack}>{renderContent()}</Sheet>;
};

export default WordMeaningScreen;
