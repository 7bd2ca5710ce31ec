import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../../src/environment/environmentSlice';
import { dismissQuestion, selectRemainingMessageCount } from '../../src/teacher/chatSlice';
import { refreshChat } from '../../src/teacher/chatThunks';
import { listSuggestionNames } from '../../src/teacher/replies';
import { useAskTeacher } from '../../src/teacher/useAskTeacher';
import AppText from '../../src/ui/AppText';
import Header from '../../src/ui/Header';
import IconButton from '../../src/ui/IconButton';
import ItemList from '../../src/ui/ItemList';
import Notice from '../../src/ui/Notice';
import Screen from '../../src/ui/Screen';
import PendingQuestion from './PendingQuestion';
import QuestionBubble from './QuestionBubble';
import QuestionComposer from './QuestionComposer';
import ReplyBubble from './ReplyBubble';
import TeacherWelcome from './TeacherWelcome';

const CHAT_SCROLL_OPTIONS = { startRenderingFromBottom: true };

const TeacherScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { messages, pendingQuestions } = useSelector((state) => state.chat);
  const remainingCount = useSelector(selectRemainingMessageCount);
  const isOnline = useSelector(selectIsOnline);
  const { sendingQuestionId, sendQuestion, retryQuestion } = useAskTeacher();
  const list = useRef(null);
  // A recycling list must not shrink, so each dismissal starts a new one.
  const [dismissedCount, setDismissedCount] = useState(0);
  // The history costs data, so it is fetched only while today's count is unknown.
  useQuery({
    queryKey: ['chat'],
    queryFn: () => dispatch(refreshChat()).then(() => null),
    enabled: remainingCount === undefined,
  });
  // Past the limit a typed message is still sent, because the server answers one that tells of distress.
  const canSendText = isOnline && !sendingQuestionId;
  const canSend = canSendText && remainingCount !== 0;
  const onlinePose = remainingCount === 0 ? 'sleeping' : 'teacher';
  const rows = [
    ...messages,
    ...pendingQuestions.map((question) => ({ ...question, role: 'pending' })),
  ];

  const lastRowId = rows.at(-1)?.id;
  const lastIndex = rows.length - 1;

  // A reply begins with its answer, so one that is taller than the list is shown from its top.
  useEffect(() => {
    list.current?.scrollToIndex({ index: lastIndex });
  }, [lastRowId, lastIndex]);

  const handleDismiss = (questionId) => {
    dispatch(dismissQuestion(questionId));
    setDismissedCount(dismissedCount + 1);
  };

  const renderItem = ({ item }) => {
    if (item.role === 'pending')
      return (
        <PendingQuestion
          text={item.text}
          isSending={sendingQuestionId === item.id}
          canRetry={canSend}
          onRetry={() => retryQuestion(item)}
          onDismiss={() => handleDismiss(item.id)}
        />
      );
    return item.role === 'user' ? (
      <QuestionBubble text={item.text} />
    ) : (
      <ReplyBubble message={item} />
    );
  };

  const header = (
    <Header title={t('features.teacher')}>
      {remainingCount !== undefined && (
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {t('teacher.remaining', { count: remainingCount })}
        </AppText>
      )}
      <IconButton
        icon="bookmarks-outline"
        label={t('teacher.savedAnswers')}
        onPress={() => navigation.navigate('SavedAnswers')}
      />
    </Header>
  );

  const footer = (
    <>
      {!isOnline && <Notice icon="cloud-offline" message={t('teacher.offline')} />}
      {remainingCount === 0 && <Notice icon="hourglass" message={t('teacher.limit')} />}
      <QuestionComposer
        canSend={canSendText}
        suggestionNames={
          rows.length > 0 && isOnline && remainingCount !== 0
            ? listSuggestionNames(messages.at(-1))
            : []
        }
        lastRowId={lastRowId}
        onSend={sendQuestion}
      />
    </>
  );

  return (
    <Screen isScrollable={rows.length === 0} header={header} footer={footer}>
      {rows.length === 0 ? (
        <TeacherWelcome
          pose={isOnline ? onlinePose : 'offline'}
          canSend={canSend}
          onSend={sendQuestion}
        />
      ) : (
        <ItemList
          key={dismissedCount}
          ref={list}
          isRecycling
          data={rows}
          renderItem={renderItem}
          getItemType={({ role }) => role}
          maintainVisibleContentPosition={CHAT_SCROLL_OPTIONS}
        />
      )}
    </Screen>
  );
};

export default TeacherScreen;
