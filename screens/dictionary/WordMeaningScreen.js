import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useDictionary } from '../../src/dictionary/useDictionary';
import { useWordLookup } from '../../src/dictionary/useWordLookup';
import { useLocale } from '../../src/i18n/useLocale';
import {
  selectIsOnlineLookupAllowed,
  setOnlineLookupAllowed,
} from '../../src/reading/ownTextSlice';
import AddToReviewButton from '../../src/review/AddToReviewButton';
import { buildEntrySource } from '../../src/review/cardSources';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import DoubleTapGuard from '../../src/ui/DoubleTapGuard';
import Notice from '../../src/ui/Notice';
import Sheet from '../../src/ui/Sheet';
import Skeleton from '../../src/ui/Skeleton';
import TextButton from '../../src/ui/TextButton';
import ContractionCard from './ContractionCard';
import DictionaryGate from './DictionaryGate';
import DictionaryOffer from './DictionaryOffer';
import OnlineLookupConsent from './OnlineLookupConsent';
import WordRow from './WordRow';

const NOTED_MATCH_TYPES = ['phrase', 'part', 'misspelt'];

/** The sheet that opens when a word in an example, explanation or model answer is tapped. */
const WordMeaningScreen = ({ navigation, route }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const isDictionaryAbsent = useDictionary().data === null;
  const isOnlineLookupAllowed = useSelector(selectIsOnlineLookupAllowed);
  const { text, isOwnText } = route.params;
  const needsConsent = Boolean(isOwnText) && !isOnlineLookupAllowed;
  const lookup = useWordLookup(text, { isEnabled: isDictionaryAbsent && !needsConsent });
  const word = text.replace(/['’]s$/, '');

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
            isOwnText={isOwnText}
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
    if (needsConsent)
      return (
        <OnlineLookupConsent word={word} onAllow={() => dispatch(setOnlineLookupAllowed(true))} />
      );
    if (!lookup.data && !lookup.isError) return <Skeleton rowCount={2} />;
    // The key renews the guard when the entries replace the retry button.
    return (
      <DoubleTapGuard key={lookup.status} style={styles.online}>
        {lookup.data ? (
          renderEntries(lookup.data.index)
        ) : (
          <>
            <Notice icon="cloud-offline" message={t('dictionary.lookupFailed', { word })} />
            <Button label={t('common.retry')} onPress={() => lookup.refetch()} />
          </>
        )}
        <DictionaryOffer />
        {isOwnText && (
          <TextButton
            icon="lock-closed"
            label={t('reading.own.lookup.stop')}
            onPress={() => dispatch(setOnlineLookupAllowed(false))}
          />
        )}
      </DoubleTapGuard>
    );
  };

  return <Sheet onClose={navigation.goBack}>{renderContent()}</Sheet>;
};

const styles = StyleSheet.create({ online: { gap: 12 } });

export default WordMeaningScreen;
