import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Column, Text } from '../../components';

export function IllnessSigns(): ReactNode {
  return (
    <>
      {(['mild', 'brain', 'lungs'] as const).map((illness) => (
        <Column accessible key={illness}>
          <Text variant="strong">{t(`ascent.signs.${illness}.name`)}</Text>
          <Text>{t(`ascent.signs.${illness}.signs`)}</Text>
          <Text variant="strong" color={illness === 'mild' ? 'warning' : 'danger'}>
            {t(`ascent.signs.${illness}.action`)}
          </Text>
        </Column>
      ))}
      <Text variant="caption">{t('ascent.source')}</Text>
    </>
  );
}
