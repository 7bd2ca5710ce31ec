import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getWritingPicture } from '../../src/pictures/topicPictures';
import { getRowTint } from '../../src/ui/colors';
import Header from '../../src/ui/Header';
import ItemList from '../../src/ui/ItemList';
import ListRow from '../../src/ui/ListRow';
import Screen from '../../src/ui/Screen';
import SearchField from '../../src/ui/SearchField';
import { CATEGORIES } from '../../src/writing/writingChunks';
import OwnWritingTiles from './OwnWritingTiles';
import TitleSearchResults from './TitleSearchResults';

const WritingScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  const renderCategory = ({ item: category, index }) => (
    <ListRow
      picture={getWritingPicture(category)}
      tint={getRowTint(index)}
      title={t(`writing.categories.${category}`)}
      subtitle={t(`writing.hints.${category}`)}
      onPress={() => navigation.navigate('WritingCategory', { category })}
    />
  );

  return (
    <Screen isScrollable={false} header={<Header title={t('features.writing')} />}>
      <SearchField label={t('writing.search')} value={query} onChangeText={setQuery} />
      {query.trim() ? (
        <TitleSearchResults text={query} />
      ) : (
        <ItemList
          data={CATEGORIES}
          keyExtractor={String}
          renderItem={renderCategory}
          ListHeaderComponent={OwnWritingTiles}
        />
      )}
    </Screen>
  );
};

export default WritingScreen;
