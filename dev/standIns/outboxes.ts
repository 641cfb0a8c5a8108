import type { SmsService } from '@goreto/backend/accounts/SmsService';
import type { MailService } from '@goreto/backend/notices/MailService';
import type { PushMessage, PushSender } from '@goreto/core';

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

export class MailOutbox extends Outbox implements MailService {
  async send(address: string, subject: string, text: string): Promise<void> {
    this.entries.push({ recipient: address, title: subject, text });
  }
}

export class PushOutbox extends Outbox implements PushSender {
  constructor(private readonly deliver?: (message: PushMessage) => Promise<void>) {
    super();
  }

  async send(userId: string, title: string, body: string, link?: string): Promise<void> {
    this.entries.push({ recipient: userId, title, text: body, link });
    await this.deliver?.({ userId, title, body, link, wasOpened: false });
  }
}
