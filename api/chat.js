import { zChatHistory, zChatResponse } from './generated/schemas';

export const fetchChatHistory = (client) => client.request({ url: '/chat', schema: zChatHistory });

export const postQuestion = (client, { id, question, history }) =>
  client.request({
    method: 'post',
    url: '/chat',
    data: { id, question, history },
    schema: zChatResponse,
  });
