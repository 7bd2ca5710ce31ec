import { splitIntoGroups } from '../utils/arrays';
import { yieldToEventLoop } from '../utils/timeout';
import { parseResponse } from './client';
import {
  zAdChunk,
  zBankTopicChunk,
  zBankTopicIndexChunk,
  zExamPaperChunk,
  zExamPaperIndexChunk,
  zExamPatternChunk,
  zGrammarChunk,
  zGrammarIndexChunk,
  zLetterLessonChunk,
  zLetterLessonIndexChunk,
  zListeningChunk,
  zManifest,
  zModelAnswerChunk,
  zOutlineChunk,
  zPhrasePackChunk,
  zPhrasePackIndexChunk,
  zPictureSetChunk,
  zPictureSetIndexChunk,
  zReadingChunk,
  zReadingIndexChunk,
  zRolePlayChunk,
  zRolePlayIndexChunk,
  zSpeakingQuestionChunk,
  zTongueTwisterChunk,
  zUnitChunk,
  zWordChunk,
} from './generated/schemas';

const CHUNK_SCHEMAS = [
  [/^outline$/, zOutlineChunk],
  [/^unit-/, zUnitChunk],
  [/^picture-index$/, zPictureSetIndexChunk],
  [/^pictures-/, zPictureSetChunk],
  [/^words-/, zWordChunk],
  [/^wordlist-/, zWordChunk],
  [/^models-/, zModelAnswerChunk],
  [/^grammar-index$/, zGrammarIndexChunk],
  [/^grammar-/, zGrammarChunk],
  [/^listening$/, zListeningChunk],
  [/^twisters$/, zTongueTwisterChunk],
  [/^phrasebook-index$/, zPhrasePackIndexChunk],
  [/^phrasebook-/, zPhrasePackChunk],
  [/^roleplay-index$/, zRolePlayIndexChunk],
  [/^roleplay-/, zRolePlayChunk],
  [/^letters-index$/, zLetterLessonIndexChunk],
  [/^letters-/, zLetterLessonChunk],
  [/^speaking-questions$/, zSpeakingQuestionChunk],
  [/^exam-patterns$/, zExamPatternChunk],
  [/^paper-index$/, zExamPaperIndexChunk],
  [/^paper-/, zExamPaperChunk],
  [/^bank-index$/, zBankTopicIndexChunk],
  [/^bank-/, zBankTopicChunk],
  [/^readings-index$/, zReadingIndexChunk],
  [/^reading-/, zReadingChunk],
  [/^ads$/, zAdChunk],
];

const VALIDATION_GROUP_SIZE = 20;
const MAX_BLOCK_MS = 15;

const findChunkSchema = (chunkId) => CHUNK_SCHEMAS.find(([pattern]) => pattern.test(chunkId))?.[1];

export const isReadableChunk = ({ id }) => Boolean(findChunkSchema(id));

/** Asks only for what has changed since `storedManifest`, and resolves to the whole current manifest. */
export const fetchManifest = async (client, storedManifest) => {
  const query = storedManifest?.version ? `?since=${storedManifest.version}` : '';
  const { chunkIds, ...manifest } = await client.request({
    url: `/content/manifest${query}`,
    schema: zManifest,
  });
  const { version, contentVersion } = manifest;
  if (query && version === storedManifest.version) {
    const isUnchanged = contentVersion === storedManifest.contentVersion;
    return isUnchanged ? storedManifest : { ...storedManifest, contentVersion };
  }
  if (!chunkIds) return manifest;
  const chunksById = new Map(
    [...storedManifest.chunks, ...manifest.chunks].map((chunk) => [chunk.id, chunk]),
  );
  return { ...manifest, chunks: chunkIds.map((id) => chunksById.get(id)) };
};

/** Returns the unparsed body, because the manifest's hash covers its exact bytes. */
export const fetchChunkText = (client, { url }) =>
  client.request({ url, responseType: 'text', isRepeatable: false });

export const fetchChunkPart = (client, { url }, partIndex) =>
  client.request({ url: `${url}&part=${partIndex}`, responseType: 'text' });

/** Yields between groups of items, so that a large chunk does not block the screen. */
export const validateChunkText = async ({ id, url }, text) => {
  let blockStartMs = Date.now();
  for (const items of splitIntoGroups(JSON.parse(text), VALIDATION_GROUP_SIZE)) {
    if (Date.now() - blockStartMs > MAX_BLOCK_MS) {
      await yieldToEventLoop();
      blockStartMs = Date.now();
    }
    parseResponse(findChunkSchema(id), items, url);
  }
};
