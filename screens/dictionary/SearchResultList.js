import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { recordSearch } from '../../src/dictionary/dictionarySlice';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import ItemList from '../../src/ui/ItemList';
import MessageView from '../../src/ui/MessageView';
import TextButton from '../../src/ui/TextButton';
import ContractionCard from './ContractionCard';
import WordRow from './WordRow';

const RESULT_LIMIT = 30;
const GUESS_MATCH_TYPES = ['misspelt', 'romanised', 'banglaForm', 'part'];
const APPROXIMATE_MATCH_TYPES = ['inflected', ...GUESS_MATCH_TYPES];

const SearchResultList = ({ index, query: typedQuery }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const listRef = useRef(null);
  const query = useDeferredValue(typedQuery);
  const { entries, hasExactMatch, matchType, assumedBangla, assumedHeadword, contraction } =
    useMemo(() => index.search(query, { limit: RESULT_LIMIT }), [index, query]);
  const handleOpen = useCallback(() => dispatch(recordSearch(query)), [dispatch, query]);
  const handleRequest = () => navigation.navigate('WordRequest', { word: typedQuery });

  useEffect(() => void listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const header = entries.length > 0 && (
    <>
      {contraction && <ContractionCard contraction={contraction} />}
      {APPROXIMATE_MATCH_TYPES.includes(matchType) && (
        <AppText variant="caption" color="textSecondary">
          {t(`dictionary.matches.${matchType}`, {
            word: assumedBangla ?? assumedHeadword,
          })}
        </AppText>
      )}
      {!hasExactMatch && (
        <TextButton
          icon="add-circle-outline"
          label={t('dictionary.askToAdd')}
          style={styles.requestButton}
          onPress={handleRequest}
        />
      )}
    </>
  );

  // The header describes the first entry; a later guess of another kind gets its own note.
  const renderItem = ({ item }) => {
    const isOtherGuess =
      GUESS_MATCH_TYPES.includes(item.matchType) &&
      (item.matchType !== matchType || item.assumedBangla !== assumedBangla);
    return (
      <WordRow
        entry={item}
        highlight={item.assumedBangla ?? query}
        note={
          isOtherGuess && t(`dictionary.rowNotes.${item.matchType}`, { word: item.assumedBangla })
        }
        onOpen={handleOpen}
      />
    );
  };

  const emptyView = (
    <MessageView
      pose="search"
      title={t('dictionary.noResults', { query })}
      message={t('dictionary.noResultsHint')}
    >
      <Button label={t('dictionary.askToAdd')} onPress={handleRequest} />
    </MessageView>
  );

  return (
    <ItemList
      ref={listRef}
      data={entries}
      renderItem={renderItem}
      ListHeaderComponent={header || null}
      ListEmptyComponent={emptyView}
    />
  );
};

const styles = StyleSheet.create({ requestButton: { alignSelf: 'flex-start' } });

export default SearchResultList;
