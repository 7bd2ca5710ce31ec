import { fetchJson } from './client';

// react-admin needs an id on each row, which grouped rows lack.
const ID_BUILDERS = {
  items: ({ kind, id }) => `${kind}/${id}`,
  'word-requests': ({ word }) => word,
  reports: ({ targetType, targetId }) => `${targetType}/${targetId}`,
  learners: ({ id }) => id,
};

/** Lists only: every change is a named action with its own endpoint. */
export const dataProvider = {
  getList: async (resource, { pagination: { page, perPage }, filter }) => {
    const { items, totalCount } = await fetchJson(`/editor/${resource}`, {
      ...filter,
      offset: (page - 1) * perPage,
      limit: perPage,
    });
    return {
      data: items.map((row) => ({ ...row, itemId: row.id, id: ID_BUILDERS[resource](row) })),
      total: totalCount,
    };
  },
};
