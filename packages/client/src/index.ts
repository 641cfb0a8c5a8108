export { createClient, type GoretoClient } from './createClient';
export type { Observer, Page, PageCursor, Unsubscribe } from './firestore/types';
export type { OutgoingMessage } from './chat';
export type { BookingParty, BookingTab } from './bookings';
