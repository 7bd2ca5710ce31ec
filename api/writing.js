import { zWritingCheckResponse } from './generated/schemas';

export const MAX_CHECKED_LENGTH = 4000;

export const postWritingCheck = (client, text) =>
  client.request({ method: 'post', url: '/writing/check', data: { text }, schema: zWritingCheckResponse });
