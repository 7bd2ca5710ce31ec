import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRandomEntries } from '../../src/dictionary/useRandomEntries';
import Header from '../../src/ui/Header';
import IconButton from '../../src/ui/IconButton';
import Screen from '../../src/ui/Screen';
import SearchField from '../../src/ui/SearchField';
import DictionaryGate from './DictionaryGate';
import RandomWordList from './RandomWordList';
import SearchResultList from './SearchResultList';

const DictionaryBrowser = ({ index }) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const randomEntries = useRandomEntries(index);
  const query = text.trim();
  return (
    <>
      <SearchField label={t('dictionary.search')} value={text} onChangeText={setText} />
      {query ? (
        <SearchResultList index={index} query={query} />
      ) : (
        <RandomWordList entries={randomEntries} onSearch={setText} />
      )}
    </>
  );
};

const DictionaryScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const header = (
    <Header isTab title={t('tabs.Dictionary')}>
      <IconButton
        icon="albums-outline"
        label={t('review.title')}
        onPress={() => navigation.navigate('Review')}
      />
      <IconButton
        icon="bookmarks-outline"
        label={t('bookmarks.title')}
        onPress={() => navigation.navigate('Bookmarks')}
      />
    </Header>
  );
  return (
    <Screen isTab isScrollable={false} gap={8} header={header}>
      <DictionaryGate>{(index) => <DictionaryBrowser index={index} />}</DictionaryGate>
    </Screen>
  );
};

export default DictionaryScreen;
