import type { Booking } from '@goreto/core';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import {
  Banner,
  Button,
  Column,
  FigureStrip,
  HeroCard,
  Icon,
  Page,
  ResourceBody,
  ResourceFallback,
  Row,
  SectionHeading,
  Text,
  Touchable,
} from '../../components';
import type { Resource } from '../../data/resource';
import { formatMoney } from '../../i18n/format';
import { openTab } from '../../navigation/navigationRef';
import { TabHeader } from '../../navigation/TabHeader';
import { useUser } from '../../stores/session';
import { BookingCard } from '../bookings/BookingCard';
import { useBookingList } from '../bookings/useBookingList';
import { useOperator } from '../verification/useOperator';
import { VerificationBanner } from '../verification/VerificationBanner';
import { NextDepartures } from './NextDepartures';
import { SetupChecklist } from './SetupChecklist';
import { Shortcuts } from './Shortcuts';
import { useNextBookings } from './useNextBookings';
import { useStatement } from './useStatement';

const SHOWN_BOOKING_COUNT = 3;

function EarningsStrip(): ReactNode {
  const navigation = useNavigation();
  const statement = useStatement().data;
  const figures = (['owedPaisa', 'heldPaisa', 'paidOutPaisa'] as const).map((line) => ({
    label: t(`statement.${line}`),
    value: statement ? formatMoney(statement[line]) : '–',
  }));
  return (
    <Touchable onPress={() => navigation.navigate('Earnings')}>
      <FigureStrip isOnForest figures={figures} />
    </Touchable>
  );
}

function WaitingBookings({ resource }: { resource: Resource<Booking[]> }): ReactNode {
  return (
    <>
      <SectionHeading
        title={t('operator.waiting')}
        action={{ label: t('common.seeAll'), onPress: () => openTab('IncomingBookings') }}
      />
      {!resource.data && <ResourceFallback resource={resource} placeholderRowCount={1} />}
      {resource.data?.length === 0 && (
        <Banner tone="green" icon="checkmark-circle" message={t('operator.noneWaiting')} />
      )}
      {resource.data?.slice(0, SHOWN_BOOKING_COUNT).map((booking) => (
        <BookingCard key={booking.id} booking={booking} />
      ))}
    </>
  );
}

function Agenda({ isVerified }: { isVerified: boolean }): ReactNode {
  const waitingBookings = useBookingList('operatorId', 'waiting');
  const nextBookings = useNextBookings();
  // The checklist reads the listings, which an operator with bookings does not need here.
  const hasNoBookings = waitingBookings.data?.length === 0 && nextBookings.data?.length === 0;
  return (
    <>
      {hasNoBookings && <SetupChecklist isVerified={isVerified} />}
      {isVerified && <WaitingBookings resource={waitingBookings} />}
      {isVerified && <NextDepartures resource={nextBookings} />}
    </>
  );
}

export function OperatorHomeScreen(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  return (
    <Page>
      <TabHeader />
      <ResourceBody resource={useOperator(user.id)}>
        {(operator) => (
          <>
            <HeroCard>
              <Column gap="md">
                <Column>
                  <Text color="onForest">{t('home.greeting', { name: user.name })}</Text>
                  <Row>
                    <Text variant="title" color="inverse" role="heading">
                      {operator.businessName}
                    </Text>
                    {operator.kycStatus === 'verified' && (
                      <Icon name="shield-checkmark" color="inverse" />
                    )}
                  </Row>
                </Column>
                <EarningsStrip />
              </Column>
            </HeroCard>
            {(operator.submission !== null || operator.rejectReason !== null) && (
              <VerificationBanner operator={operator}>
                {operator.rejectReason !== null && (
                  <Button
                    isCompact
                    label={t('verification.resubmit')}
                    onPress={() => navigation.navigate('Verification')}
                  />
                )}
              </VerificationBanner>
            )}
            {operator.kycStatus === 'verified' && <Shortcuts operatorId={operator.id} />}
            <Agenda isVerified={operator.kycStatus === 'verified'} />
          </>
        )}
      </ResourceBody>
    </Page>
  );
}
