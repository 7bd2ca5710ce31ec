import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { clearRecentSearches } from '../../src/dictionary/dictionarySlice';
import Chip from '../../src/ui/Chip';
import ItemList from '../../src/ui/ItemList';
import Row from '../../src/ui/Row';
import SectionTitle from '../../src/ui/SectionTitle';
import TextButton from '../../src/ui/TextButton';
import DictionaryUpdateOffer from './DictionaryUpdateOffer';
import WordRow from './WordRow';

const renderItem = ({ item }) => <WordRow entry={item} />;

const RandomWordList = ({ entries, onSearch }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const recentSearches = useSelector((state) => state.dictionary.recentSearches);
  const header = (
    <>
      <DictionaryUpdateOffer />
      {recentSearches.length > 0 && (
        <>
          <SectionTitle title={t('dictionary.recentSearches')}>
            <TextButton label={t('common.clear')} onPress={() => dispatch(clearRecentSearches())} />
          </SectionTitle>
          <Row isWrapping style={styles.searches}>
            {recentSearches.map((query) => (
              <Chip key={query} label={query} onPress={() => onSearch(query)} />
            ))}
          </Row>
        </>
      )}
      <SectionTitle title={t('dictionary.randomWords')} />
    </>
  );
  return (
    <ItemList
      initialNumToRender={entries.length}
      data={entries}
      renderItem={renderItem}
      ListHeaderComponent={header}
    />
  );
};

const styles = StyleSheet.create({ searches: { marginBottom: 8 } });

export default RandomWordList;
