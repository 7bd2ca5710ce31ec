import { launchPhone } from './fixturePhone';

export const getCards = ({ store }) => store.getState().cards;

export const download = async (runtime, ...chunkIds) => {
  await runtime.content.refreshManifest();
  for (const chunkId of ['outline', ...chunkIds]) await runtime.content.downloadChunk(chunkId);
  return runtime;
};

export const launchWith = async (slices, ...chunkIds) =>
  download(await launchPhone(slices), ...chunkIds);
