import ApiError from '../../api/ApiError';
import { fetchChunkPart, fetchChunkText } from '../../api/content';
import { MINUTE_MS } from '../../utils/dhakaTime';

const PART_MODE_MS = 10 * MINUTE_MS;
// A chunk is under 256 KB, and the server cuts it into parts of 40 KB.
const MAX_PART_COUNT = 7;

/**
 * Returns `fetchChunk(chunk)`, which resolves to a text that matches the chunk's hash. A whole
 * chunk compresses best, but is lost with its connection. For a while after a failed transfer,
 * chunks therefore come in parts, and the parts that have arrived are kept for the next call.
 */
export const createChunkTransfer = ({ publicClient, crypto }) => {
  const partsByUrl = new Map();
  let partModeEndMs = 0;

  const isComplete = async (chunk, text) => (await crypto.hashText(text)) === chunk.hash;

  const buildHashError = ({ id, hash }) =>
    new ApiError('invalid_response', `chunk id=${id} does not match hash=${hash}`);

  const fetchInParts = async (chunk) => {
    const parts = partsByUrl.get(chunk.url) ?? [];
    partsByUrl.set(chunk.url, parts);
    let text;
    do {
      parts.push(await fetchChunkPart(publicClient, chunk, parts.length));
      text = (await isComplete(chunk, parts.join(''))) ? parts.join('') : undefined;
    } while (!text && parts.length < MAX_PART_COUNT);
    partsByUrl.delete(chunk.url);
    if (!text) throw buildHashError(chunk);
    return text;
  };

  return async (chunk) => {
    if (Date.now() < partModeEndMs || partsByUrl.get(chunk.url)?.length) return fetchInParts(chunk);
    let text;
    try {
      text = await fetchChunkText(publicClient, chunk);
    } catch (error) {
      if (error.code === 'unreachable') partModeEndMs = Date.now() + PART_MODE_MS;
      if (!error.isDropped) throw error;
      return fetchInParts(chunk);
    }
    if (!(await isComplete(chunk, text))) throw buildHashError(chunk);
    return text;
  };
};
