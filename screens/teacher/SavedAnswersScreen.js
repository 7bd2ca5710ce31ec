import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectBookmarkedIds } from '../../src/bookmarks/bookmarksSlice';
import Button from '../../src/ui/Button';
import Header from '../../src/ui/Header';
import ItemList from '../../src/ui/ItemList';
import MessageView from '../../src/ui/MessageView';
import Screen from '../../src/ui/Screen';
import ReplyBubble from './ReplyBubble';

const SavedAnswersScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const savedIds = useSelector((state) => selectBookmarkedIds(state, 'teacher_reply'));
  const replies = useSelector((state) => state.chat.messages).filter(({ id }) =>
    savedIds.includes(id),
  );
  return (
    <Screen
      isScrollable={replies.length === 0}
      header={<Header title={t('teacher.savedAnswers')} />}
    >
      {replies.length === 0 ? (
        <MessageView title={t('bookmarks.emptyTitle')} message={t('teacher.savedEmpty')}>
          <Button label={t('teacher.askQuestion')} onPress={navigation.goBack} />
        </MessageView>
      ) : (
        <ItemList data={replies} renderItem={({ item }) => <ReplyBubble message={item} />} />
      )}
    </Screen>
  );
};

export default SavedAnswersScreen;
