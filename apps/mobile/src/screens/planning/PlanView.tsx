import {
  addCalendarDays,
  getDepartureId,
  MAX_SUMMARY_LENGTH,
  setPlanItems,
  type PlanDay,
  type TripPlanContent,
} from '@goreto/core';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import {
  Banner,
  Button,
  Card,
  Column,
  HeroCard,
  IconButton,
  Pill,
  Row,
  ScrollBody,
  Text,
  Touchable,
} from '../../components';
import { ReasonSheet } from '../../components/forms';
import { formatLength, formatMoney, formatWeekday, joinFacts } from '../../i18n/format';
import { TripSummary } from '../listings/TripSummary';

interface PlanViewProps<Plan> {
  plan: Plan;
  onChange(plan: Plan): void;
}

function DayCard<Plan extends TripPlanContent>({
  plan,
  day,
  onChange,
}: PlanViewProps<Plan> & { day: PlanDay }): ReactNode {
  const navigation = useNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const date = addCalendarDays(plan.startDate, day.dayNo - 1);
  const editLabel = t('planner.editDay', { number: day.dayNo });
  const saveSummary = async (summary: string): Promise<void> =>
    onChange({
      ...plan,
      days: plan.days.map((other) => (other === day ? { ...day, summary: summary.trim() } : other)),
    });
  return (
    <Card isCompact gap="sm">
      <Row>
        <Pill label={t('listings.day', { number: day.dayNo })} />
        <Text variant="strong" grow>
          {formatWeekday(date)}
        </Text>
        <IconButton
          icon="create-outline"
          color="secondary"
          label={editLabel}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      <Text>{day.summary}</Text>
      {plan.items
        .filter(({ dayNo }) => dayNo === day.dayNo)
        .map((item) => (
          <Column key={item.listingId} gap="sm">
            <Touchable
              onPress={() => navigation.navigate('ListingDetail', { listingId: item.listingId })}
            >
              <TripSummary
                photoId={item.photoId}
                photoSize={56}
                title={item.title}
                lines={[joinFacts(formatLength(item), formatMoney(item.pricePaisa))]}
              />
            </Touchable>
            <Row>
              <Button
                grow
                isCompact
                variant="outline"
                label={t('listings.book')}
                accessibleLabel={`${t('listings.book')}: ${item.title}`}
                onPress={() =>
                  navigation.navigate('BookingForm', {
                    listingId: item.listingId,
                    departureId: getDepartureId(item.listingId, date),
                  })
                }
              />
              <IconButton
                icon="trash-outline"
                color="secondary"
                label={t('common.removeItem', { name: item.title })}
                onPress={() =>
                  onChange(
                    setPlanItems(
                      plan,
                      plan.items.filter((other) => other !== item),
                    ),
                  )
                }
              />
            </Row>
          </Column>
        ))}
      {isEditing && (
        <ReasonSheet
          title={editLabel}
          message={formatWeekday(date)}
          fieldLabel={t('planner.dayField')}
          initialText={day.summary}
          lengthLimit={MAX_SUMMARY_LENGTH}
          submitLabel={t('common.save')}
          submitVariant="primary"
          onSubmit={saveSummary}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}

export function PlanView<Plan extends TripPlanContent>({
  plan,
  onChange,
}: PlanViewProps<Plan>): ReactNode {
  const { estBudgetPaisa, budgetPaisa } = plan;
  const isOverBudget = estBudgetPaisa > budgetPaisa;
  const differencePaisa = Math.abs(estBudgetPaisa - budgetPaisa);
  return (
    <ScrollBody>
      <HeroCard>
        <Text variant="title" color="inverse" role="heading">
          {plan.title}
        </Text>
        <Text color="onForest">{t('planner.estimate', { estBudgetPaisa })}</Text>
      </HeroCard>
      <Banner
        tone={isOverBudget ? 'orange' : 'green'}
        icon="wallet"
        message={t(isOverBudget ? 'planner.overBudget' : 'planner.withinBudget', {
          differencePaisa,
        })}
      />
      {plan.days.map((day) => (
        <DayCard key={day.dayNo} plan={plan} day={day} onChange={onChange} />
      ))}
    </ScrollBody>
  );
}
