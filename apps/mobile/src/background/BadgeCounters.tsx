import { useEffect, type ReactNode } from 'react';
import { useSubmissions } from '../screens/admin/useSubmissions';
import { useBookingList } from '../screens/bookings/useBookingList';
import { useUnreadNotices } from '../screens/notices/useUnreadNotices';
import { useActiveRole } from '../stores/activeRole';
import { useBadgeCounts, type BadgeName } from '../stores/badgeCounts';

function useBadgeCount(name: BadgeName, records: unknown[] = []): void {
  const count = records.length;
  useEffect(() => {
    useBadgeCounts.setState({ [name]: count });
    return () => useBadgeCounts.setState({ [name]: 0 });
  }, [name, count]);
}

function OperatorCounters(): null {
  useBadgeCount('IncomingBookings', useBookingList('operatorId', 'waiting').data);
  return null;
}

function AdminCounters(): null {
  useBadgeCount('VerificationQueue', useSubmissions().data);
  return null;
}

export function BadgeCounters(): ReactNode {
  const activeRole = useActiveRole();
  useBadgeCount('Notices', useUnreadNotices());
  if (activeRole === 'operator') return <OperatorCounters />;
  return activeRole === 'admin' && <AdminCounters />;
}
