import { write } from 'firebase-functions/logger';

/**
 * Logs the error's type, code and stack frames with the given ids. The message is omitted,
 * because SDKs and vendors quote phone numbers and request bodies in it.
 */
export function logFailure(
  operation: string,
  error: unknown,
  ids: Record<string, string | null> = {},
): void {
  const { name, code, stack } = Object(error) as Partial<NodeJS.ErrnoException>;
  const frames = stack?.split('\n').filter((line) => /^\s+at /.test(line));
  write({ severity: 'ERROR', message: `${operation} failed`, ...ids, name, code, frames });
}
