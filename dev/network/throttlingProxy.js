import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const PACKET_BYTE_COUNT = 1400;

export const LINK_PROFILES = {
  unlimited: { bitsPerSecond: Infinity, roundTripMs: 0, byteCountPerDrop: Infinity },
  '2g': { bitsPerSecond: 50_000, roundTripMs: 800, byteCountPerDrop: 100 * 1024 },
};

const sleepUntil = (timeMs) => timeMs > performance.now() && sleep(timeMs - performance.now());

/**
 * A TCP proxy on loopback that imitates a mobile link. All connections and both directions share
 * the profile's bandwidth, and the connection that carries each `byteCountPerDrop`th byte is cut.
 */
export const startThrottlingProxy = async ({ targetPort, profile, port = 0 }) => {
  const { bitsPerSecond, roundTripMs, byteCountPerDrop } = profile;
  const counts = { byteCount: 0, dropCount: 0 };
  const sockets = new Set();
  let linkFreeMs = 0;

  /** Waits for the packet's turn on the link, and resolves to whether it survived. */
  const transmitPacket = async ({ length }) => {
    linkFreeMs = Math.max(linkFreeMs, performance.now()) + (length * 8000) / bitsPerSecond;
    await sleepUntil(linkFreeMs);
    counts.byteCount += length;
    if (counts.byteCount < (counts.dropCount + 1) * byteCountPerDrop) return true;
    counts.dropCount += 1;
    return false;
  };

  const forwardData = async (source, destination) => {
    const deliverLater = (deliver) => setTimeout(deliver, roundTripMs / 2);
    for await (const data of source.iterator({ destroyOnReturn: false })) {
      for (let start = 0; start < data.length; start += PACKET_BYTE_COUNT) {
        const packet = data.subarray(start, start + PACKET_BYTE_COUNT);
        if (destination.destroyed || !(await transmitPacket(packet))) throw new Error('dropped');
        deliverLater(() => destination.write(packet));
      }
    }
    deliverLater(() => destination.end());
  };

  const server = createServer({ allowHalfOpen: true }, async (client) => {
    const upstream = connect(targetPort, '127.0.0.1');
    const pair = [client, upstream];
    const closePair = () => pair.forEach((socket) => socket.destroy());
    for (const socket of pair) {
      sockets.add(socket);
      socket.on('error', closePair).on('close', () => sockets.delete(socket));
    }
    // The handshake takes one round trip.
    await sleep(roundTripMs);
    await Promise.all([forwardData(client, upstream), forwardData(upstream, client)]).catch(
      closePair,
    );
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    counts,
    close: () => {
      sockets.forEach((socket) => socket.destroy());
      return once(server.close(), 'close');
    },
  };
};
