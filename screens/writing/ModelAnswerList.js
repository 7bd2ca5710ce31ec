import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getWritingPicture } from '../../src/pictures/topicPictures';
import ItemList from '../../src/ui/ItemList';
import ListRow from '../../src/ui/ListRow';
import MessageView from '../../src/ui/MessageView';
import Skeleton from '../../src/ui/Skeleton';
import Tag from '../../src/ui/Tag';
import { selectDrafts } from '../../src/writing/draftsSlice';

const ModelAnswerList = ({ answers, hasCategoryLabels, header, isLoadingMore }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftedIds = new Set(useSelector(selectDrafts).map(({ answerId }) => answerId));

  const renderItem = ({ item: { id, category, title, titleBn } }) => (
    <ListRow
      picture={hasCategoryLabels ? getWritingPicture(category) : undefined}
      tint="rose"
      title={title}
      subtitle={hasCategoryLabels ? `${t(`writing.categories.${category}`)} · ${titleBn}` : titleBn}
      trailing={draftedIds.has(id) ? <Tag label={t('writing.drafts.started')} /> : undefined}
      onPress={() => navigation.navigate('ModelAnswer', { answerId: id })}
    />
  );

  return (
    <ItemList
      data={answers}
      ListHeaderComponent={header}
      renderItem={renderItem}
      ListEmptyComponent={
        isLoadingMore ? (
          <Skeleton />
        ) : (
          <MessageView
            pose="search"
            title={t('writing.noResults')}
            message={t('writing.noResultsHint')}
          />
        )
      }
    />
  );
};

export default ModelAnswerList;
