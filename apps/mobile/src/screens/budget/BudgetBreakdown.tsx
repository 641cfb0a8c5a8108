import type { Budget } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Divider, FactRow, Icon, Row } from '../../components';
import { formatMoney } from '../../i18n/format';
import { radii, tones, type Tone } from '../../theme';

const LINE_TONES: Record<Budget['lines'][number]['name'], Tone> = {
  bookings: 'green',
  permits: 'blue',
  transport: 'orange',
  gear: 'purple',
  food: 'grey',
};

export function BudgetBreakdown({ budget }: { budget: Budget }): ReactNode {
  const lines = budget.lines.filter(({ amountPaisa }) => amountPaisa > 0);
  if (lines.length === 0) return null;
  return (
    <Card title={t('budget.breakdown')} icon="pie-chart" gap="sm">
      <Row aria-hidden gap="xxs" align="stretch" style={styles.bar}>
        {lines.map(({ name, amountPaisa }) => (
          <View
            key={name}
            style={{ flexGrow: amountPaisa, backgroundColor: tones[LINE_TONES[name]].foreground }}
          />
        ))}
      </Row>
      {lines.map(({ name, amountPaisa }) => (
        <Row key={name}>
          <Icon name="ellipse" size={12} tone={LINE_TONES[name]} />
          <Column grow>
            <FactRow label={t(`budget.lines.${name}`)} value={formatMoney(amountPaisa)} />
          </Column>
        </Row>
      ))}
      <Divider />
      <FactRow isTotal label={t('budget.perPerson')} value={formatMoney(budget.perPersonPaisa)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 18, borderRadius: radii.badge, overflow: 'hidden' },
});
