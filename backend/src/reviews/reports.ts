import { ActionError, DAY_MS, type Report } from '@goreto/core';
import type { Handler } from '../actions/types';
import type { Context } from '../context';
import { deriveId } from '../security/hashes';
import { consumeQuota } from '../security/quotas';

const REPORT_QUOTA = { name: 'reports', limit: 20, windowMs: DAY_MS };

/** Reporting the same subject again replaces the reporter's earlier report. */
export async function fileReport(
  context: Context,
  reporterId: string,
  report: Omit<Report, 'id' | 'createdAt'>,
): Promise<void> {
  await consumeQuota(context, REPORT_QUOTA, reporterId);
  const id = deriveId(report.kind, report.subjectId, reporterId);
  await context.collections.reports.doc(id).set({
    ...report,
    id,
    userIds: [...report.userIds, reporterId],
    createdAt: context.clock.now(),
  });
}

export const closeReport: Handler<'staff.closeReport'> = (context, { reportId }) =>
  context.db.runTransaction(async (transaction) => {
    const report = await transaction.get(context.collections.reports.doc(reportId));
    if (!report.exists) throw new ActionError('already_settled');
    transaction.delete(report.ref);
  });
