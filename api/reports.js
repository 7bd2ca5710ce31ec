export const postReport = (client, report) =>
  client.request({ method: 'post', url: '/reports', data: report });
