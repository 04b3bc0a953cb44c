export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection could not be established. */
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  /** The listener gets no further calls. */
  close(): void;
}

export type OpenSocket = (url: string, protocols: string[], listener: SocketListener) => Socket;
