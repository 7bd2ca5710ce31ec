/** Ids never change, because learners' results and mistakes refer to them. */
export const createId = (prefix) => `${prefix}-${crypto.randomUUID()}`;
