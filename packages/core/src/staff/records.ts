import type { EpochMs } from '../dates/durations';
import { declareType } from '../declareType';

/** One admin action. It holds ids only. */
export interface AuditEntry {
  id: string;
  adminId: string;
  action: string;
  targetIds: Record<string, string>;
  /** `started`, then `done` or an error code. */
  outcome: string;
  createdAt: EpochMs;
}

export type ProblemState = 'open' | 'upheld' | 'dismissed';

/** A traveller's report about a trip. It has the booking's id. */
export interface Problem {
  id: string;
  travellerId: string;
  operatorId: string;
  reference: string;
  title: string;
  description: string;
  state: ProblemState;
  /** The admin's reason. */
  resolution: string | null;
  createdAt: EpochMs;
}

export const staffCollections = {
  auditEntries: declareType<AuditEntry>(),
  problems: declareType<Problem>(),
};
