import { parseResponse } from './client';
import { zLeagueChange, zLeagueWeek } from './generated/schemas';

const LIVE_PATH = '/league/live?format=changes';

export const fetchLeagueWeek = (client) =>
  client.request({ url: '/league/week', schema: zLeagueWeek });

const applyChange = (
  previousEntries,
  { previousRanks, weeklyXps, newNames, ownEntryRank, ...week },
) => {
  const remainingNames = [...newNames];
  const entries = previousRanks.map((previousRank, index) => ({
    rank: index + 1,
    displayName: previousRank
      ? previousEntries[previousRank - 1].displayName
      : remainingNames.shift(),
    weeklyXp: weeklyXps[index],
    isCurrentUser: index + 1 === ownEntryRank,
  }));
  return { ...week, entries };
};

/** Calls `onWeek` with the whole week after each change. */
export const openLeagueSocket = ({ apiUrl, token, onWeek, onClose }) => {
  const socket = new WebSocket(apiUrl.replace(/^http/, 'ws') + LIVE_PATH, ['bearer', token]);
  let week = { entries: [] };
  socket.onmessage = ({ data }) => {
    try {
      week = applyChange(week.entries, parseResponse(zLeagueChange, JSON.parse(data), LIVE_PATH));
      onWeek(week);
    } catch {
      socket.close();
    }
  };
  socket.onclose = onClose;
  return socket;
};
