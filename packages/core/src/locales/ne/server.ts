import { notices } from './notices';
import { vocabulary } from './vocabulary';

export const serverCatalogue = { notices, ...vocabulary };
