export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushNotification {
  title: string;
  body: string;
  /** The server's `PushData`, not yet validated. */
  data: unknown;
  /** True when the user tapped it; false when it arrived while the app was in the foreground. */
  isTapped: boolean;
}

export interface PushGateway {
  /** Asks for permission if the system still allows that. Resolves to null when it is refused. */
  requestToken(): Promise<string | null>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  onReceive(listener: (notification: PushNotification) => void): () => void;
  /** Never prompts. */
  getPermission(): Promise<PushPermission>;
}
