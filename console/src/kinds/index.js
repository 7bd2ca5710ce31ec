import { keyBy, sortBy } from 'lodash-es';

const descriptors = import.meta.glob('./*/descriptor.js', { eager: true, import: 'default' });

/** Each content kind's descriptor by its name, in menu order. See docs/content.md. */
export const ITEM_KINDS = keyBy(sortBy(Object.values(descriptors), 'menuOrder'), 'name');
