import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { SectionName } from '../../navigation/sections';

interface PageHeaderProps {
  title: string;
  subtitle: ReactNode;
  children?: ReactNode;
}

export function PageHeader({ title, subtitle, children }: PageHeaderProps): ReactNode {
  return (
    <div className="flex flex-wrap items-end gap-2">
      <title>{t('common.documentTitle', { title })}</title>
      <div className="grow">
        <h1 className="text-xl font-semibold tracking-tight wrap-anywhere">{title}</h1>
        <p className="pt-0.5 text-muted">{subtitle}</p>
      </div>
      {children}
    </div>
  );
}

export function SectionHeader({
  name,
  children,
}: {
  name: SectionName;
  children?: ReactNode;
}): ReactNode {
  return (
    <PageHeader title={t(`${name}.title`)} subtitle={t(`${name}.subtitle`)}>
      {children}
    </PageHeader>
  );
}
