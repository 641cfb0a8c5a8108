export interface MailService {
  /** Sends plain text. Resolves when the mail server has accepted it; rejects otherwise. */
  send(address: string, subject: string, text: string): Promise<void>;
}
