import {SERVER_URL} from '../../../env';

/** Opens the live socket. No listener is called after our own `close()`. */
export function openSocket({onOpen, onFrame, onClose}) {
  const origin = SERVER_URL || globalThis.location.origin;
  const socket = new WebSocket(`${origin.replace(/^http/, 'ws')}/live`);
  let isWanted = true;
  socket.onopen = () => (isWanted ? onOpen() : socket.close());
  socket.onmessage = ({data}) => isWanted && onFrame(JSON.parse(data));
  socket.onerror = socket.onclose = () => isWanted && onClose();
  return {
    send: frame => socket.send(JSON.stringify(frame)),
    close() {
      isWanted = false;
      // Browsers complain of a socket closed mid-handshake, so that is left to end.
      if (socket.readyState === WebSocket.OPEN) socket.close();
    },
  };
}
