import { openLeagueSocket } from '../../api/league';
import { calculateBackoffMs } from '../../utils/backoff';

/** Calls `onWeek` with each pushed week, reconnecting with backoff. Returns the function that stops it. */
export const watchLeague = ({ apiUrl, tokenStore }, ownerId, onWeek) => {
  let socket;
  let reconnectTimer;
  let failureCount = 0;
  let isStopped = false;

  const handleWeek = (week) => {
    failureCount = 0;
    if (!isStopped) onWeek(week);
  };

  const handleClose = () => {
    if (!isStopped) reconnectTimer = setTimeout(connectSocket, calculateBackoffMs(failureCount));
    failureCount += 1;
  };

  const connectSocket = async () => {
    const token = await tokenStore.readToken(ownerId);
    if (token && !isStopped)
      socket = openLeagueSocket({ apiUrl, token, onWeek: handleWeek, onClose: handleClose });
  };

  connectSocket();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket?.close();
  };
};
