import type { HistoryEntry } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card, Column, Icon, Row, Text } from '../../components';
import { formatInstant, joinFacts } from '../../i18n/format';

export function HistoryCard({ history }: { history: HistoryEntry[] }): ReactNode {
  return (
    <Card title={t('bookings.history')} icon="time">
      {history.map(({ event, at, refundPaisa }, index) => (
        <Row accessible key={index} align="flex-start">
          <Icon
            name={index === history.length - 1 ? 'radio-button-on' : 'radio-button-off'}
            size={18}
            color="primary"
          />
          <Column grow>
            <Text variant="strong">{t(`bookingEvent.${event}`)}</Text>
            <Text variant="caption">
              {joinFacts(
                formatInstant(at),
                refundPaisa > 0 && t('bookings.refundOf', { refundPaisa }),
              )}
            </Text>
          </Column>
        </Row>
      ))}
      <Text variant="caption">{t('bookings.nepalTime')}</Text>
    </Card>
  );
}
