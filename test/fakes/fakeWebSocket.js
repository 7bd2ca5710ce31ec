/** Replaces the global WebSocket and returns the list of sockets that get opened. */
export const installFakeWebSocket = () => {
  const sockets = [];
  global.WebSocket = class {
    isClosed = false;

    constructor(url) {
      this.url = url;
      sockets.push(this);
    }

    close() {
      this.isClosed = true;
      this.onclose();
    }
  };
  return sockets;
};
