export const FUNCTIONS_REGION = 'asia-south1';

export const APP_LINK_PREFIX = 'goreto://';

/** The in-app path that a wallet returns to. The booking's id follows it. */
export const WALLET_RETURN_PATH = 'bookings/';
