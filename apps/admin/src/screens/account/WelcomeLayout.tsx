import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Logo } from '../../components/base/Logo';

const RIDGE_PATHS = [
  'M0 22 9 13 15 18 27 3 36 15 43 10 55 21 68 6 76 14 85 2 100 19V40H0Z',
  'M0 28 13 20 24 27 38 18 52 29 65 20 79 27 91 19 100 25V40H0Z',
  'M0 33Q18 26 36 33T70 32 100 31V40H0Z',
];

export function WelcomeLayout({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <main className="relative grid min-h-dvh place-items-center p-4">
      <title>{t('common.documentTitle', { title })}</title>
      <svg
        aria-hidden
        viewBox="0 0 100 40"
        preserveAspectRatio="none"
        className="absolute bottom-0 h-1/2 w-full fill-green/12"
      >
        {RIDGE_PATHS.map((path) => (
          <path key={path} d={path} />
        ))}
      </svg>
      <div className="card relative grid w-full max-w-sm gap-4 p-8">
        <Logo />
        <h1 className="pt-2 text-xl font-semibold tracking-tight">{title}</h1>
        {children}
      </div>
    </main>
  );
}
