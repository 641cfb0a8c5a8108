import { errors } from './errors';
import { serverCatalogue } from './server';

/** The wording that the app, the staff site and the server share. */
export const sharedCatalogue = { errors, ...serverCatalogue };
