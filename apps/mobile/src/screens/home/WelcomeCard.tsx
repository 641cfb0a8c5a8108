import { getFirstName } from '@goreto/core/startup';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { HeroCard, Text } from '../../components';
import { useUser } from '../../stores/session';

export function WelcomeCard(): ReactNode {
  const name = getFirstName(useUser());
  return (
    <HeroCard>
      <Text variant="title" color="inverse" role="heading">
        {t('home.greeting', { name })}
      </Text>
      <Text color="onForest">{t('home.promise')}</Text>
    </HeroCard>
  );
}
