import { connect } from 'node:net';

export const METRO_PORT = 8081;

/** Resolves to true if a local server accepts connections on the port. */
export function isPortBusy(port) {
  return new Promise((resolve) => {
    const socket = connect(port, 'localhost');
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
    socket.once('error', () => resolve(false));
  });
}
