import { zWritingCheckResponse } from './generated/schemas';

export const postWritingCheck = (client, text) =>
  client.request({
    method: 'post',
    url: '/writing/check',
    data: { text },
    schema: zWritingCheckResponse,
  });
