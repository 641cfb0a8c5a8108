export * from './availability';
export * from './buildListing';
export * from './departureSeries';
export * from './listingForm';
export * from './priceDrop';
export * from './toListingFormValues';
