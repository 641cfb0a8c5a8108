export interface SmsService {
  /** `phone` is E.164. Resolves when the gateway has accepted the message; rejects otherwise. */
  send(phone: string, text: string): Promise<void>;
}
