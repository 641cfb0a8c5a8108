import {
  describeMailContract,
  describePushContract,
  describeSmsContract,
} from '../../test/contracts/messagingContracts';
import { describeWalletContract } from '../../test/contracts/walletContract';
import { MailOutbox, PushOutbox, SmsOutbox } from './outboxes';
import { StandInPushReceiver } from './pushReceiver';
import { StandInWallet } from './wallet';

describeWalletContract('StandInWallet', () => {
  const adapter = new StandInWallet(Date, 'https://wallet.test');
  return {
    adapter,
    pay: ({ providerRef }) => adapter.submitPayment(providerRef, 'complete'),
    cancel: ({ providerRef }) => adapter.submitPayment(providerRef, 'fail'),
  };
});

describeSmsContract('SmsOutbox', () => {
  const adapter = new SmsOutbox();
  const phone = '+9779841234567';
  return { adapter, phone, readLatestText: () => adapter.listEntries(phone)[0].text };
});

describeMailContract('MailOutbox', () => {
  const adapter = new MailOutbox();
  const address = 'asha@example.com';
  return { adapter, address, readLatestMail: () => adapter.listEntries(address)[0] };
});

describePushContract('PushOutbox and StandInPushReceiver', () => {
  const tokens = new Map();
  const receiver = new StandInPushReceiver();
  const sender = new PushOutbox(async (message) =>
    receiver.receive(tokens.get(message.userId), message),
  );
  return { sender, receiver, storeToken: (userId, token) => tokens.set(userId, token) };
});
