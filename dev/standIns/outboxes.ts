import type { SmsService } from '@goreto/backend/accounts/SmsService';

export interface OutboxEntry {
  recipient: string;
  title?: string;
  text: string;
  link?: string;
}

class Outbox {
  protected entries: OutboxEntry[] = [];

  /** Newest first. */
  listEntries(recipient?: string): OutboxEntry[] {
    return this.entries.filter((entry) => !recipient || entry.recipient === recipient).reverse();
  }

  clearEntries(): void {
    this.entries = [];
  }
}

export class SmsOutbox extends Outbox implements SmsService {
  async send(phone: string, text: string): Promise<void> {
    this.entries.push({ recipient: phone, text });
  }
}
