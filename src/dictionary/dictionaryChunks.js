import { isPictureChunkId } from '../pictures/pictureChunks';

export const isWordChunkId = (chunkId) => chunkId.startsWith('words-');

/** The dictionary's download includes the pictures of its entries. Search needs only the words. */
export const isDictionaryChunkId = (chunkId) => isWordChunkId(chunkId) || isPictureChunkId(chunkId);

export const listWordChunks = (content) =>
  content.listChunks().filter(({ id }) => isWordChunkId(id));

export const isWordListChunkId = (chunkId) => chunkId.startsWith('wordlist-');

export const listOutdatedChunks = (content, isIncluded) =>
  content
    .listChunks()
    .filter(
      (chunk) => isIncluded(chunk.id) && content.isCached(chunk.id) && !content.isCurrent(chunk),
    );
