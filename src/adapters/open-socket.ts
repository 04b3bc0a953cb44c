import type { OpenSocket } from '@/types/socket';

export const openSocket: OpenSocket = (url, protocols, listener) => {
  const socket = new WebSocket(url, protocols);
  socket.onopen = () => listener.onOpen();
  socket.onmessage = (event) => listener.onMessage(String(event.data));
  socket.onclose = () => listener.onClose();
  return {
    send: (text) => socket.send(text),
    close() {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
};
