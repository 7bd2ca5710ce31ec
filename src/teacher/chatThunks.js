import { QUOTA_EXHAUSTED_STATUS } from '../../api/ApiError';
import { fetchChatHistory, postQuestion } from '../../api/chat';
import { formatTimestamp } from '../../utils/dhakaTime';
import { selectBookmarkedIds } from '../bookmarks/bookmarksSlice';
import { selectToday } from '../environment/environmentSlice';
import { hasServerIdentity } from '../owner/ownerClient';
import { addMessages, addPendingQuestion, setQuota } from './chatSlice';

export const MAX_QUESTION_LENGTH = 500;
const HISTORY_MESSAGE_COUNT = 10;

const storeMessages = (messages, remainingCount) => (dispatch, getState) => {
  dispatch(addMessages({ messages, savedIds: selectBookmarkedIds(getState(), 'teacher_reply') }));
  dispatch(setQuota({ date: selectToday(getState()), remainingCount }));
};

/** `question` is {id, text}. It stays pending until its reply arrives; a retry reuses its id and is charged once. */
export const askTeacher =
  (question) =>
  async (dispatch, getState, { createOwnerClient }) => {
    const { messages } = getState().chat;
    const history = messages
      .slice(-HISTORY_MESSAGE_COUNT)
      .map(({ role, text }) => ({ role, text }));
    dispatch(addPendingQuestion(question));
    try {
      const { reply, remainingMessageCount } = await postQuestion(createOwnerClient(), {
        id: question.id,
        question: question.text,
        history,
      });
      // Earlier messages may carry the server's time, which the phone's clock can be behind.
      const createdAt = formatTimestamp(
        Math.max(Date.now(), Date.parse(messages.at(-1)?.createdAt) || 0),
      );
      dispatch(
        storeMessages(
          [
            { ...question, role: 'user', links: [], createdAt },
            { ...reply, role: 'teacher', createdAt },
          ],
          remainingMessageCount,
        ),
      );
    } catch (error) {
      if (error.status === QUOTA_EXHAUSTED_STATUS) dispatch(storeMessages([], 0));
      throw error;
    }
  };

export const refreshChat =
  () =>
  async (dispatch, getState, { store, tokenStore, createOwnerClient }) => {
    if (!(await hasServerIdentity({ store, tokenStore }))) return;
    const { messages, remainingMessageCount } = await fetchChatHistory(createOwnerClient());
    dispatch(storeMessages(messages, remainingMessageCount));
  };
