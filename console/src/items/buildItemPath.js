/** `query` has `id` for an existing item, `field` to open a part of it, or the fields of a new one. */
export const buildItemPath = (kind, query = {}) => `/${kind}/edit?${new URLSearchParams(query)}`;
