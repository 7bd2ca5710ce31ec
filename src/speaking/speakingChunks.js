export const PACK_INDEX_CHUNK_ID = 'phrasebook-index';
export const ROLE_PLAY_INDEX_CHUNK_ID = 'roleplay-index';
export const LETTER_INDEX_CHUNK_ID = 'letters-index';
export const QUESTIONS_CHUNK_ID = 'speaking-questions';

export const buildPackChunkId = (packId) => `phrasebook-${packId}`;

export const buildRolePlayChunkId = (rolePlayId) => `roleplay-${rolePlayId}`;

export const buildLetterChunkId = (lessonId) => `letters-${lessonId}`;

export const isPackChunk = (chunkId) => chunkId.startsWith('phrasebook-');

/** Returns the path of the clip of `text` in a pack, role-play, lesson or question, if it has one. */
export const findClipUrl = ({ clips }, text) => clips.find((clip) => clip.text === text)?.audioUrl;

/** Returns the clips of `items` for useClipDownload. The server measures only each item's total. */
export const listClips = (items) =>
  items.flatMap(({ clips, audioByteCount }) =>
    clips.map(({ audioUrl }) => ({ audioUrl, audioByteCount: audioByteCount / clips.length })),
  );

/** Returns the pronunciation of a phrase or line for PronunciationText. */
export const getPronunciation = (line) =>
  line.stressedPronunciationBn ?? line.pronunciationBn ?? '';

/** Returns one of a pack's phrases as a line for Say it. */
export const buildPhraseLine = (pack, phrase) => ({
  ...phrase,
  packId: pack.id,
  audioUrl: findClipUrl(pack, phrase.textEn),
});
