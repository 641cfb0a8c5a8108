export * from './buildLedgerEntry';
export * from './records';
