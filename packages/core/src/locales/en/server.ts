import { notices } from './notices';
import { vocabulary } from './vocabulary';

/** The wording that the server renders. It sends errors as codes, so they are left out. */
export const serverCatalogue = { notices, ...vocabulary };
