import { errors } from './errors';
import { notices } from './notices';
import { vocabulary } from './vocabulary';

/** The wording that the app, the staff site and the server share. */
export const sharedCatalogue = { errors, notices, ...vocabulary };
