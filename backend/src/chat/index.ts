import { markThreadRead } from './markThreadRead';
import { reportThread, setThreadBlocked } from './moderation';
import { openThread } from './openThread';

export const chatHandlers = {
  'account.openThread': openThread,
  'account.markThreadRead': markThreadRead,
  'account.setThreadBlocked': setThreadBlocked,
  'account.reportThread': reportThread,
};
