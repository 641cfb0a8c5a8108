export interface PushMessage {
  userId: string;
  title: string;
  body: string;
  link?: string;
  /** True when the user tapped the system's notification, false when it reached the open app. */
  wasOpened: boolean;
}

/** The server's entry point hands in `send`; the app's hands in the rest. */
export interface PushService {
  /** Returns this phone's token, or null when the user refuses notifications. */
  register(): Promise<string | null>;
  /** Invalidates the token, so that a sign-out with no network still stops pushes. */
  unregister(): Promise<void>;
  /** Returns a function that removes the listener. */
  onReceive(listener: (message: PushMessage) => void): () => void;
  /** Sends to the phone whose token is in the user's `pushToken`. */
  send(userId: string, title: string, body: string, link?: string): Promise<void>;
}

export type PushSender = Pick<PushService, 'send'>;
export type PushReceiver = Omit<PushService, 'send'>;
