import './disableMetadataLookup';
import { createFunctions } from '@goreto/backend/createFunctions';
import { readStackConfig } from '../stack/environment';
import { createDevServices } from './createDevServices';

export = createFunctions(() => createDevServices(readStackConfig()));
