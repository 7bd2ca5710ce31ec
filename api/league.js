import { parseResponse } from './client';
import { zLeagueWeek } from './generated/schemas';

const LIVE_PATH = '/league/live';

export const fetchLeagueWeek = (client) =>
  client.request({ url: '/league/week', schema: zLeagueWeek });

export const openLeagueSocket = ({ apiUrl, token, onWeek, onClose }) => {
  const socket = new WebSocket(apiUrl.replace(/^http/, 'ws') + LIVE_PATH, ['bearer', token]);
  socket.onmessage = ({ data }) => {
    try {
      onWeek(parseResponse(zLeagueWeek, JSON.parse(data), LIVE_PATH));
    } catch {
      socket.close();
    }
  };
  socket.onclose = onClose;
  return socket;
};
