import { t } from 'i18next';
import type { ReactNode } from 'react';
import { HeroCard, Text } from '../../components';
import { useUser } from '../../stores/session';

export function WelcomeCard({ message }: { message: string }): ReactNode {
  const [name] = useUser().name.split(' ');
  return (
    <HeroCard>
      <Text variant="title" color="inverse" role="heading">
        {t('home.greeting', { name })}
      </Text>
      <Text color="onForest">{message}</Text>
    </HeroCard>
  );
}
