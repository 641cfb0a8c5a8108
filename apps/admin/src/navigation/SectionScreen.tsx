'use client';

import type { ComponentType, ReactNode } from 'react';
import { AttentionScreen } from '../screens/attention/AttentionScreen';
import { AuditScreen } from '../screens/audit/AuditScreen';
import { BookingsScreen } from '../screens/bookings/BookingsScreen';
import { DeletionsScreen } from '../screens/deletions/DeletionsScreen';
import { PermitFeesScreen } from '../screens/editors/PermitFeesScreen';
import { RewardsScreen } from '../screens/editors/RewardsScreen';
import { OperatorsScreen } from '../screens/operators/OperatorsScreen';
import { OverviewScreen } from '../screens/overview/OverviewScreen';
import { ReviewsScreen } from '../screens/reviews/ReviewsScreen';
import { VerificationScreen } from '../screens/verification/VerificationScreen';
import type { SectionName } from './sections';

const SCREENS: Record<SectionName, ComponentType> = {
  overview: OverviewScreen,
  verification: VerificationScreen,
  reviews: ReviewsScreen,
  deletions: DeletionsScreen,
  attention: AttentionScreen,
  bookings: BookingsScreen,
  operators: OperatorsScreen,
  rewards: RewardsScreen,
  permits: PermitFeesScreen,
  audit: AuditScreen,
};

export function SectionScreen({ name }: { name: SectionName }): ReactNode {
  const Screen = SCREENS[name];
  return <Screen />;
}
