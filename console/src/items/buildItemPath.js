/** `query` has `id` for an existing item, `field` to open an exercise, or `headword` to prefill an entry. */
export const buildItemPath = (kind, query = {}) => `/${kind}/edit?${new URLSearchParams(query)}`;
