import type { User } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Sidebar } from './Sidebar';
import { TopBar } from './TopBar';

export function SiteLayout({ user, children }: { user: User; children: ReactNode }): ReactNode {
  return (
    <div className="min-h-dvh md:grid md:grid-cols-[15rem_minmax(0,1fr)]">
      <a href="#content" className="text-link card fixed -top-20 left-2 z-30 p-3 focus:top-2">
        {t('navigation.skip')}
      </a>
      <Sidebar />
      <div>
        <TopBar user={user} />
        <main
          id="content"
          tabIndex={-1}
          className="mx-auto flex max-w-360 flex-col gap-4 p-4 outline-none md:p-6"
        >
          {children}
        </main>
      </div>
    </div>
  );
}
