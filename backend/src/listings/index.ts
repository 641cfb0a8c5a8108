import { addDepartures } from './addDepartures';
import { cancelDeparture } from './cancelDeparture';
import { saveListing } from './saveListing';
import { setListingStatus } from './setListingStatus';
import { updateDeparture } from './updateDeparture';

export const listingHandlers = {
  'catalogue.saveListing': saveListing,
  'catalogue.setListingStatus': setListingStatus,
  'catalogue.addDepartures': addDepartures,
  'catalogue.updateDeparture': updateDeparture,
  'catalogue.cancelDeparture': cancelDeparture,
};
