import { isEmpty, isEqual, isObject, isPlainObject, mapValues, omitBy } from 'lodash-es';

const isBlank = (value) => (isObject(value) ? isEmpty(value) : !value && value !== 0);

const removeBlanks = (value) => {
  if (Array.isArray(value)) return value.map(removeBlanks);
  return isPlainObject(value) ? omitBy(mapValues(value, removeBlanks), isBlank) : value;
};

/** An input adds a blank value for each optional field that the server omits, which is no change. */
export const isSameBody = (first, second) => isEqual(removeBlanks(first), removeBlanks(second));
