export const postAdEvents = (client, events) =>
  client.request({ method: 'post', url: '/ads/events', data: { events } });
