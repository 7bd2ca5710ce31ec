import { zAttemptsResponse, zSyncResponse } from './generated/schemas';

export const postAttempts = (client, attempts) =>
  client.request({
    method: 'post',
    url: '/attempts',
    data: { attempts },
    schema: zAttemptsResponse,
  });

export const postRecords = (client, records) =>
  client.request({ method: 'post', url: '/sync', data: records, schema: zSyncResponse });
