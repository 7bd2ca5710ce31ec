import { convertFailure, fetchJson, isOutcomeUnknown, uploadFile } from '../api/client';

export const MAX_MEGABYTES = 16;

const POLL_INTERVAL_MS = 700;
const MAX_FAILED_POLL_COUNT = 30;

const wait = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/** The job runs on the server, so a lost connection delays only its news. */
const pollJob = async (id) => {
  for (let failedCount = 0; ; failedCount += 1) {
    await wait(POLL_INTERVAL_MS);
    try {
      return await fetchJson('/editor/dictionary/import-job', { id });
    } catch (error) {
      if (!isOutcomeUnknown(error) || failedCount === MAX_FAILED_POLL_COUNT)
        throw convertFailure({}, 0);
    }
  }
};

/** Resolves to the preview of `file`. With that preview's hash, the job publishes it. */
export const runImportJob = async ({ file, previewHash = '', onProgress }) => {
  let job = await uploadFile('/editor/dictionary/import', {
    file,
    maxMegabytes: MAX_MEGABYTES,
    fields: { previewHash },
    headers: { Prefer: 'respond-async' },
  });
  while (!job.preview && !job.error) {
    onProgress(job);
    job = await pollJob(job.id);
  }
  if (job.error) throw convertFailure(job);
  return job.preview;
};
