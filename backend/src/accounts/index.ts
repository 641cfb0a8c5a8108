import { createUser } from './createUser';
import { setPushToken } from './setPushToken';
import { sendCode, verifyCode } from './signInCodes';

export const accountHandlers = {
  'account.sendCode': sendCode,
  'account.verifyCode': verifyCode,
  'account.createUser': createUser,
  'account.setPushToken': setPushToken,
};
