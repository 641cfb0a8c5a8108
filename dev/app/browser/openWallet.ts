import { createElement, showSystemDialog } from './showSystemDialog';

export async function openWallet(payUrl: string): Promise<void> {
  const listenerScope = new AbortController();
  await showSystemDialog<null>('Wallet', (finish) => {
    window.addEventListener(
      'message',
      ({ data }) => data === 'wallet-returned' && finish(null),
      listenerScope,
    );
    return [
      createElement(
        'iframe',
        { src: payUrl, title: 'Wallet' },
        'width: 100%; height: 70vh; border: 0',
      ),
    ];
  });
  listenerScope.abort();
}
