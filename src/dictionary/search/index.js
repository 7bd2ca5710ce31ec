export { buildIndexParts } from './buildIndexParts';
export { INDEX_FORMAT_VERSION } from './indexParts';
export { buildSmallIndex, openIndex, openIndexInBatches } from './openIndex';
export { sampleEntries } from './sampleEntries';
