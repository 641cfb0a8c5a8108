export function assertNoFailures(failureCount: number): void {
  if (failureCount > 0) throw new Error(`The erasure failed on ${failureCount} records`);
}
