import { parseResponse } from './client';
import {
  zDailyWordList,
  zEntryPicture,
  zExistingWord,
  zPhraseLookup,
  zWord,
  zWordLookup,
  zWordPatch,
  zWordRequest,
  zWordRequestList,
} from './generated/schemas';

/** Resolves to the coming days that are not among `knownDays`, or have changed since. */
export const fetchDailyWords = (client, knownDays = []) => {
  const versions = knownDays.flatMap(({ version }) => version ?? []);
  const query = versions.length > 0 ? `?known=${versions.join('.')}` : '';
  return client.request({ url: `/daily-words${query}`, schema: zDailyWordList });
};

export const lookUpWords = (client, spelling) =>
  client.request({ url: `/words?spelling=${encodeURIComponent(spelling)}`, schema: zWordLookup });

export const lookUpPhrases = (client, spelling) =>
  client.request({
    url: `/phrases?spelling=${encodeURIComponent(spelling)}`,
    schema: zPhraseLookup,
  });

export const fetchEntryPicture = (client, { unitId, wordId }) =>
  client.request({
    url: `/entry-picture?unitId=${unitId}&wordId=${encodeURIComponent(wordId)}`,
    schema: zEntryPicture,
  });

// The schema's own result is discarded, because a chunk's hash covers unknown fields and their order.
const parseChange = ({ id, chunkId, body }, url) => {
  const word = body && JSON.parse(body);
  if (word) parseResponse(zWord, word, url);
  return { id, chunkId, word };
};

/** Resolves to the entries changed since `contentVersion`, or to none if they are too many. An unpublished one has no `word`. */
export const fetchWordChanges = async (client, contentVersion) => {
  const changes = [];
  let page;
  do {
    const query = page ? `&after=${encodeURIComponent(changes.at(-1).id)}` : '';
    const url = `/word-patch?since=${contentVersion}${query}`;
    page = await client.request({ url, schema: zWordPatch });
    changes.push(...page.changes.map((change) => parseChange(change, url)));
  } while (page.hasMore);
  return changes;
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
