import type { HttpsFunction } from 'firebase-functions/https';
import type { Context } from './context';

export type HttpHandler = (
  context: Context,
  ...exchange: Parameters<HttpsFunction>
) => Promise<void>;
