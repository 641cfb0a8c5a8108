import type { PushMessage, PushReceiver } from '@goreto/core';

/** The phone's side of push. It receives only what is addressed to its current token. */
export class StandInPushReceiver implements PushReceiver {
  private token: string | undefined;
  private readonly listeners = new Set<(message: PushMessage) => void>();

  async register(): Promise<string> {
    return (this.token ??= `device-${Math.random().toString(36).slice(2)}`);
  }

  async unregister(): Promise<void> {
    this.token = undefined;
  }

  onReceive(listener: (message: PushMessage) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  receive(pushToken: string | null, message: PushMessage): void {
    if (pushToken === this.token) this.listeners.forEach((listener) => listener(message));
  }
}
