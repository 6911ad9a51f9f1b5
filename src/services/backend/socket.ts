import type { LiveMessage, LiveRequest } from '@racetrack/domain';
import type { LiveListener, LiveSocket, TokenSource } from './types';

export function openSocket(url: string, token: TokenSource, listener: LiveListener): LiveSocket {
  const socket = new WebSocket(url);
  const say = (request: LiveRequest) => {
    if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(request));
  };
  socket.onopen = () =>
    token().then(
      (secret) => say({ token: secret ?? '' }),
      () => socket.close(),
    );
  socket.onmessage = ({ data }) => listener.onMessage(JSON.parse(String(data)) as LiveMessage);
  socket.onclose = () => listener.onClose();
  // An error is always followed by a close.
  socket.onerror = () => undefined;
  return {
    ping: () => say({ ping: true }),
    close() {
      socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
}
