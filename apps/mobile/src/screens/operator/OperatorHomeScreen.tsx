import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import {
  Banner,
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
import { formatMoney } from '../../i18n/format';
import { openTab } from '../../navigation/navigationRef';
import { TabHeader } from '../../navigation/TabHeader';
import { useUser } from '../../stores/session';
import { BookingCard } from '../bookings/BookingCard';
import { useBookingList } from '../bookings/useBookingList';
import { useOperator } from '../verification/useOperator';
import { VerificationBanner } from '../verification/VerificationBanner';
import { NextDepartures } from './NextDepartures';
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

function WaitingBookings(): ReactNode {
  const resource = useBookingList('operatorId', 'waiting');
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
              <Touchable onPress={() => navigation.navigate('Verification')}>
                <VerificationBanner operator={operator} />
              </Touchable>
            )}
            <WaitingBookings />
            <NextDepartures />
          </>
        )}
      </ResourceBody>
    </Page>
  );
}
