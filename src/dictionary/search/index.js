export { buildIndexParts } from './buildIndexParts';
export { INDEX_FORMAT_VERSION } from './indexParts';
export { openIndex, openIndexInBatches } from './openIndex';
export { sampleEntries } from './sampleEntries';
