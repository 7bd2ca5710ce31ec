import { zDailyWordList, zExistingWord, zWordRequest, zWordRequestList } from './generated/schemas';

/** Resolves to the coming days that are not among `knownDays`, or have changed since. */
export const fetchDailyWords = (client, knownDays = []) => {
  const versions = knownDays.flatMap(({ version }) => version ?? []);
  const query = versions.length > 0 ? `?known=${versions.join('.')}` : '';
  return client.request({ url: `/daily-words${query}`, schema: zDailyWordList });
};

export const fetchWordRequests = (client) =>
  client.request({ url: '/word-requests', schema: zWordRequestList });

export const postWordRequest = (client, { word, note }) =>
  client.request({
    method: 'post',
    url: '/word-requests',
    data: { word, note },
    schema: zWordRequest.or(zExistingWord),
  });
