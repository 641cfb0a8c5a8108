import { formatPhone } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { ListRow } from '../../components';
import { showToast } from '../../stores/toast';

export function CallRow({ name, phone }: { name: string; phone: string }): ReactNode {
  // The phone of a deleted account is empty.
  if (!phone) return null;
  const dialNumber = (): void =>
    void Linking.openURL(`tel:${phone}`).catch(() => showToast(t('common.cannotCall'), 'error'));
  return (
    <ListRow
      icon="call"
      tone="orange"
      title={t('common.call', { name })}
      subtitle={formatPhone(phone)}
      onPress={dialNumber}
    />
  );
}
