import { defineSlice } from '../storage/defineSlice';

const MAX_MESSAGE_COUNT = 200;

/**
 * `messages` holds the latest answered questions, their replies and every saved reply.
 * `pendingQuestions` have no reply yet. `quota` is the server's last {date, remainingCount}.
 */
export const chatSlice = defineSlice({
  name: 'chat',
  scope: 'learner',
  initialState: { messages: [], pendingQuestions: [], quota: null },
  mergeGuest: (account, guest) => ({
    ...guest,
    messages: [...account.messages, ...guest.messages],
    quota: null,
  }),
  reducers: {
    addPendingQuestion: (state, { payload: question }) => {
      state.pendingQuestions = [
        ...state.pendingQuestions.filter(({ id }) => id !== question.id),
        question,
      ];
    },
    dismissQuestion: (state, { payload: questionId }) => {
      state.pendingQuestions = state.pendingQuestions.filter(({ id }) => id !== questionId);
    },
    addMessages: (state, { payload: { messages, savedIds } }) => {
      const knownIds = new Set(state.messages.map(({ id }) => id));
      state.messages = [...state.messages, ...messages.filter(({ id }) => !knownIds.has(id))]
        .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
        .filter(
          ({ id }, index, { length }) =>
            index >= length - MAX_MESSAGE_COUNT || savedIds.includes(id),
        );
      state.pendingQuestions = state.pendingQuestions.filter(
        (question) => !messages.some(({ id }) => id === question.id),
      );
    },
    setQuota: (state, { payload: quota }) => {
      state.quota = quota;
    },
  },
});

/** Returns undefined until the server has reported today's count. */
export const selectRemainingMessageCount = ({ chat, environment }) =>
  chat.quota?.date === environment.today ? chat.quota.remainingCount : undefined;

export const { addPendingQuestion, dismissQuestion, addMessages, setQuota } = chatSlice.actions;
