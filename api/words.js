import { zDailyWordList, zExistingWord, zWordRequest, zWordRequestList } from './generated/schemas';

export const fetchDailyWords = (client) =>
  client.request({ url: '/daily-words', schema: zDailyWordList });

export const fetchWordRequests = (client) =>
  client.request({ url: '/word-requests', schema: zWordRequestList });

export const postWordRequest = (client, { word, note }) =>
  client.request({
    method: 'post',
    url: '/word-requests',
    data: { word, note },
    schema: zWordRequest.or(zExistingWord),
  });
