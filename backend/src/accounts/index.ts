import { createUser } from './createUser';
import { sendCode, verifyCode } from './signInCodes';

export const accountHandlers = {
  'account.sendCode': sendCode,
  'account.verifyCode': verifyCode,
  'account.createUser': createUser,
};
