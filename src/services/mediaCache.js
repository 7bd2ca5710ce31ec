import { Directory, File, Paths } from 'expo-file-system';

import { runWithIdleTimeout } from '../../utils/timeout';

const pendingDownloads = new Map();

const getDirectory = () => new Directory(Paths.document, 'media');

// A media URL ends in the hash of its content and its extension.
const getFileName = (url) => url.split('/').at(-1);

const findFileUri = (url) => {
  const file = new File(getDirectory(), getFileName(url));
  return file.exists ? file.uri : null;
};

// An interrupted download leaves a partial file, so it is moved into place only when complete.
const fetchFile = async (url) => {
  getDirectory().create({ idempotent: true });
  const file = await runWithIdleTimeout((options) =>
    File.downloadFileAsync(url, new File(Paths.cache, getFileName(url)), {
      ...options,
      idempotent: true,
    }),
  );
  await file.move(getDirectory());
  return findFileUri(url);
};

/** Audio clips and ad images, kept as files. */
export const mediaCache = {
  findFileUri,
  downloadFile: async (url) => {
    const uri = findFileUri(url);
    if (uri) return uri;
    if (!pendingDownloads.has(url))
      pendingDownloads.set(
        url,
        fetchFile(url).finally(() => pendingDownloads.delete(url)),
      );
    return pendingDownloads.get(url);
  },
  getByteCount: () => (getDirectory().exists ? (getDirectory().size ?? 0) : 0),
  clearFiles: () => {
    if (getDirectory().exists) getDirectory().delete();
  },
};
