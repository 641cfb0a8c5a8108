import codePoints from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import type { ReactNode } from 'react';
import './icon.css';

const GLYPH_NAMES = {
  overview: 'grid-outline',
  verification: 'shield-checkmark-outline',
  reviews: 'chatbox-ellipses-outline',
  deletions: 'person-remove-outline',
  attention: 'alert-circle-outline',
  bookings: 'calendar-outline',
  operators: 'storefront-outline',
  rewards: 'gift-outline',
  permits: 'ticket-outline',
  audit: 'reader-outline',
  add: 'add',
  back: 'arrow-back',
  close: 'close',
  done: 'checkmark-circle-outline',
  download: 'download-outline',
  info: 'information-circle-outline',
  offline: 'cloud-offline-outline',
  open: 'chevron-forward',
  payment: 'wallet-outline',
  refund: 'arrow-undo-outline',
  rotate: 'refresh',
  search: 'search',
  signOut: 'log-out-outline',
  theme: 'contrast',
  warning: 'warning-outline',
  zoomIn: 'add-circle-outline',
  zoomOut: 'remove-circle-outline',
} as const;

export type IconName = keyof typeof GLYPH_NAMES;

export function Icon({ name, size = 17 }: { name: IconName; size?: number }): ReactNode {
  const glyph = String.fromCodePoint(codePoints[GLYPH_NAMES[name]]);
  return <span aria-hidden className="icon" data-glyph={glyph} style={{ fontSize: size }} />;
}
