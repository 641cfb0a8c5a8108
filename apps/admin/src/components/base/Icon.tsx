import {
  ArrowLeft,
  CalendarDays,
  ChevronRight,
  CircleAlert,
  CircleCheck,
  CloudOff,
  Contrast,
  Download,
  Gift,
  Info,
  LayoutGrid,
  LogOut,
  Menu,
  MessageSquareMore,
  Plus,
  RotateCw,
  ScrollText,
  Search,
  ShieldCheck,
  Store,
  Ticket,
  TriangleAlert,
  Undo2,
  UserMinus,
  Wallet,
  X,
  ZoomIn,
  ZoomOut,
} from 'lucide-react';
import type { ReactNode } from 'react';

const ICONS = {
  overview: LayoutGrid,
  verification: ShieldCheck,
  reviews: MessageSquareMore,
  deletions: UserMinus,
  attention: CircleAlert,
  bookings: CalendarDays,
  operators: Store,
  rewards: Gift,
  permits: Ticket,
  audit: ScrollText,
  add: Plus,
  back: ArrowLeft,
  close: X,
  done: CircleCheck,
  download: Download,
  info: Info,
  menu: Menu,
  offline: CloudOff,
  open: ChevronRight,
  payment: Wallet,
  refund: Undo2,
  rotate: RotateCw,
  search: Search,
  signOut: LogOut,
  theme: Contrast,
  warning: TriangleAlert,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
};

export type IconName = keyof typeof ICONS;

export function Icon({ name, size = 17 }: { name: IconName; size?: number }): ReactNode {
  const Drawing = ICONS[name];
  return <Drawing aria-hidden size={size} className="shrink-0" />;
}
