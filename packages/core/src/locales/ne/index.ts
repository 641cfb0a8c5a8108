import type { sharedCatalogue as englishCatalogue } from '../en';
import { errors } from './errors';
import { serverCatalogue } from './server';

/** The wording that the app, the staff site and the server share, model-translated from `../en`. */
export const sharedCatalogue: typeof englishCatalogue = { errors, ...serverCatalogue };
