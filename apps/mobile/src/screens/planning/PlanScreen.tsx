import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import {
  Card,
  HeroCard,
  Icon,
  ListRow,
  Page,
  Row,
  ScrollBody,
  SectionHeading,
  Text,
  Touchable,
} from '../../components';
import { formatDay, formatMoney, joinFacts } from '../../i18n/format';
import { TabHeader } from '../../navigation/TabHeader';
import { tripPlanStore } from '../../stores/tripPlans';
import { TripSummary } from '../listings/TripSummary';

export function PlanScreen(): ReactNode {
  const navigation = useNavigation();
  const plans = tripPlanStore
    .useItems()
    .sort((first, second) => second.createdAt - first.createdAt);
  return (
    <Page>
      <TabHeader />
      <ScrollBody>
        <Touchable onPress={() => navigation.navigate('Assistant')}>
          <HeroCard>
            <Row>
              <Icon name="sparkles" size={22} color="inverse" />
              <Text variant="title" color="inverse" grow>
                {t('assistant.title')}
              </Text>
              <Icon name="arrow-forward-circle" size={30} color="inverse" />
            </Row>
            <Text color="onForest">{t('assistant.intro')}</Text>
          </HeroCard>
        </Touchable>
        <Card gap="lg">
          <ListRow
            icon="calendar"
            tone="blue"
            title={t('planner.title')}
            subtitle={t('planner.subtitle')}
            onPress={() => navigation.navigate('TripPlanner')}
          />
          <ListRow
            icon="trail-sign"
            title={t('advisor.title')}
            subtitle={t('advisor.subtitle')}
            onPress={() => navigation.navigate('TrekAdvisor')}
          />
          <ListRow
            icon="calculator"
            tone="orange"
            title={t('budget.title')}
            subtitle={t('budget.subtitle')}
            onPress={() => navigation.navigate('Budget')}
          />
        </Card>
        <SectionHeading title={t('planner.savedPlans')} />
        {plans.length === 0 && <Text>{t('planner.noPlans')}</Text>}
        {plans.map(({ id: planId, title, startDate, days, items, estBudgetPaisa }) => (
          <Touchable key={planId} onPress={() => navigation.navigate('TripPlan', { planId })}>
            <Card isCompact>
              <TripSummary
                photoId={items[0]?.photoId}
                title={title}
                lines={[
                  joinFacts(formatDay(startDate), t('format.days', { count: days.length })),
                  formatMoney(estBudgetPaisa),
                ]}
              />
            </Card>
          </Touchable>
        ))}
      </ScrollBody>
    </Page>
  );
}
