import { parseResponse } from './client';
import {
  zAdChunk,
  zGrammarChunk,
  zGrammarIndexChunk,
  zListeningChunk,
  zManifest,
  zModelAnswerChunk,
  zOutlineChunk,
  zPictureSetChunk,
  zTongueTwisterChunk,
  zUnitChunk,
  zWordChunk,
} from './generated/schemas';

const CHUNK_SCHEMAS = [
  [/^outline$/, zOutlineChunk],
  [/^unit-/, zUnitChunk],
  [/^pictures-/, zPictureSetChunk],
  [/^words-/, zWordChunk],
  [/^models-/, zModelAnswerChunk],
  [/^grammar-index$/, zGrammarIndexChunk],
  [/^grammar-/, zGrammarChunk],
  [/^listening$/, zListeningChunk],
  [/^twisters$/, zTongueTwisterChunk],
  [/^ads$/, zAdChunk],
];

const findChunkSchema = (chunkId) => CHUNK_SCHEMAS.find(([pattern]) => pattern.test(chunkId))?.[1];

/** Omits the kinds of chunk that only a later version of the app can read. */
export const fetchManifest = async (client) => {
  const manifest = await client.request({ url: '/content/manifest', schema: zManifest });
  return { ...manifest, chunks: manifest.chunks.filter(({ id }) => findChunkSchema(id)) };
};

/** Returns the unparsed body, because the manifest's hash covers its exact bytes. */
export const fetchChunkText = (client, { url }) => client.request({ url, responseType: 'text' });

export const validateChunkText = ({ id, url }, text) =>
  parseResponse(findChunkSchema(id), JSON.parse(text), url);
