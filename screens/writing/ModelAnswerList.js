import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getWritingPicture } from '../../src/pictures/topicPictures';
import ItemList from '../../src/ui/ItemList';
import ListRow from '../../src/ui/ListRow';
import MessageView from '../../src/ui/MessageView';

const ModelAnswerList = ({ answers, hasCategoryLabels, header }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const renderItem = ({ item: { id, category, title, titleBn } }) => (
    <ListRow
      picture={hasCategoryLabels ? getWritingPicture(category) : undefined}
      tint="rose"
      title={title}
      subtitle={hasCategoryLabels ? `${t(`writing.categories.${category}`)} · ${titleBn}` : titleBn}
      onPress={() => navigation.navigate('ModelAnswer', { answerId: id })}
    />
  );

  return (
    <ItemList
      data={answers}
      ListHeaderComponent={header}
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
