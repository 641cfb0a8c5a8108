import type { Settings } from '../settings';

type WalletStep = 'pay' | 'return';

export function getWalletUrl(settings: Settings, step: WalletStep, paymentId: string): string {
  return `${settings.functionsUrl}/wallet/${step}/${paymentId}`;
}

export function parseWalletPath(path: string): { step: WalletStep; paymentId: string } | null {
  const [, step, paymentId] = /\/(pay|return)\/([A-Za-z0-9]{1,64})$/.exec(path) ?? [];
  return paymentId ? { step: step as WalletStep, paymentId } : null;
}
