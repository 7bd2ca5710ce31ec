import { zAttemptsResponse, zRecordsResponse } from './generated/schemas';

const BASE_TIMEOUT_MS = 15_000;
// 16 kbit/s, half of a poor 2G uplink.
const MIN_UPLOAD_BYTES_PER_MS = 2;

export const measureJsonBytes = (value) => new TextEncoder().encode(JSON.stringify(value)).length;

const postBatch = (client, url, data, schema) =>
  client.request({
    method: 'post',
    url,
    data,
    schema,
    timeout: BASE_TIMEOUT_MS + Math.round(measureJsonBytes(data) / MIN_UPLOAD_BYTES_PER_MS),
  });

/** `fields` are the optional ones of AttemptsRequest. */
export const postAttempts = (client, attempts, fields) =>
  postBatch(client, '/attempts', { attempts, ...fields }, zAttemptsResponse);

export const postRecords = (client, request) =>
  postBatch(client, '/records', request, zRecordsResponse);
