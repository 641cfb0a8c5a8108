import { formatBothCalendars, toNepalDate, type User } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Avatar } from '../components/base/Avatar';
import { Button } from '../components/base/Button';
import { useServices } from '../services';
import { ThemeButton } from './ThemeButton';

export function TopBar({ user }: { user: User }): ReactNode {
  const { client, clock } = useServices();
  return (
    <header className="flex min-h-13 items-center gap-3 border-b bg-card px-4 md:px-6">
      <p className="grow text-muted">{formatBothCalendars(toNepalDate(clock.now()), 'en')}</p>
      <ThemeButton />
      <p className="flex items-center gap-2 border-l pl-4 font-medium max-sm:hidden">
        <Avatar name={user.name} />
        {user.name}
      </p>
      <Button variant="plain" icon="signOut" onClick={() => void client.accounts.signOut()}>
        {t('account.signOut')}
      </Button>
    </header>
  );
}
