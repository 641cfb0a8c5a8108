import type { BookingParty } from '@goreto/client';
import type { Thread } from '@goreto/core';
import { useEffect, type ReactNode } from 'react';
import { useDeletionRequests, useReports, useSubmissions } from '../screens/admin/queues';
import { useBookingList } from '../screens/bookings/useBookingList';
import { useThreads } from '../screens/chat/useThreads';
import { useUnreadNotices } from '../screens/notices/useUnreadNotices';
import { useActiveRole } from '../stores/activeRole';
import { useBadgeCounts, type BadgeName } from '../stores/badgeCounts';
import { useUser } from '../stores/session';

function useBadgeCount(name: BadgeName, records: unknown[] = []): void {
  const count = records.length;
  useEffect(() => {
    useBadgeCounts.setState({ [name]: count });
    return () => useBadgeCounts.setState({ [name]: 0 });
  }, [name, count]);
}

function useUnreadThreads(party: BookingParty): Thread[] | undefined {
  const userId = useUser().id;
  return useThreads(party).data?.filter(({ unreadCounts }) => unreadCounts[userId]);
}

function TravellerCounters(): null {
  useBadgeCount('Messages', useUnreadThreads('travellerId'));
  return null;
}

function OperatorCounters(): null {
  useBadgeCount('IncomingBookings', useBookingList('operatorId', 'waiting').data);
  useBadgeCount('Inbox', useUnreadThreads('operatorId'));
  return null;
}

function AdminCounters(): null {
  useBadgeCount('VerificationQueue', useSubmissions().data);
  useBadgeCount('Moderation', useReports().data);
  useBadgeCount('DeletionRequests', useDeletionRequests().data);
  return null;
}

const COUNTERS_BY_ROLE = {
  traveller: TravellerCounters,
  operator: OperatorCounters,
  admin: AdminCounters,
};

export function BadgeCounters(): ReactNode {
  const RoleCounters = COUNTERS_BY_ROLE[useActiveRole()];
  useBadgeCount('Notices', useUnreadNotices());
  return <RoleCounters />;
}
