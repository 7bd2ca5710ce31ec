import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getWritingPicture } from '../../src/pictures/topicPictures';
import ItemList from '../../src/ui/ItemList';
import ListRow from '../../src/ui/ListRow';
import MessageView from '../../src/ui/MessageView';

const splitWords = (text) =>
  text
    .normalize('NFC')
    .toLowerCase()
    .split(/[\s'’-]+/)
    .filter(Boolean);

/** Lists the answers whose titles or category contain every word of `query`. */
const ModelAnswerList = ({ answers, query = '' }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryWords = splitWords(query);
  const matches = answers.filter(({ title, titleBn, category }) =>
    queryWords.every((word) => `${title} ${titleBn} ${category}`.toLowerCase().includes(word)),
  );

  const renderItem = ({ item: { id, category, title, titleBn } }) => (
    <ListRow
      picture={query ? getWritingPicture(category) : undefined}
      tint="rose"
      title={title}
      subtitle={query ? `${t(`writing.categories.${category}`)} · ${titleBn}` : titleBn}
      onPress={() => navigation.navigate('ModelAnswer', { answerId: id })}
    />
  );

  return (
    <ItemList
      data={matches}
      renderItem={renderItem}
      ListEmptyComponent={
        <MessageView
          pose="search"
          title={t('writing.noResults')}
          message={t('writing.noResultsHint')}
        />
      }
    />
  );
};

export default ModelAnswerList;
