import { strToU8, zlibSync } from 'fflate';

import { zAttemptsResponse, zRecordsResponse } from './generated/schemas';

// A smaller body would save less than the header costs.
const MIN_COMPRESSED_BYTE_COUNT = 500;

export const measureJsonBytes = (value) => strToU8(JSON.stringify(value)).length;

const transformRequest = (data, headers) => {
  const text = JSON.stringify(data);
  headers.setContentType('application/json');
  if (text.length < MIN_COMPRESSED_BYTE_COUNT) return text;
  // With Content-Encoding, React Native drops the header on Android, and for gzip compresses again on iOS.
  headers.set('Body-Encoding', 'deflate');
  return zlibSync(strToU8(text)).slice().buffer;
};

const postCompressed = (client, url, data, schema) =>
  client.request({ method: 'post', url, data, schema, transformRequest, isRepeatable: true });

/** `fields` are the optional ones of AttemptsRequest. */
export const postAttempts = (client, attempts, fields) =>
  postCompressed(client, '/attempts', { attempts, ...fields }, zAttemptsResponse);

export const postRecords = (client, request) =>
  postCompressed(client, '/records', request, zRecordsResponse);
