import type { sharedCatalogue as englishCatalogue } from '../en';
import { errors } from './errors';
import { notices } from './notices';
import { vocabulary } from './vocabulary';

/** The wording that the app, the staff site and the server share, model-translated from `../en`. */
export const sharedCatalogue: typeof englishCatalogue = { errors, notices, ...vocabulary };
