import type { PropsWithChildren, ReactNode } from 'react';

export function FactList({ children }: PropsWithChildren): ReactNode {
  return <dl className="divide-y">{children}</dl>;
}

export function Fact({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <div className="flex items-baseline justify-between gap-6 py-2">
      <dt className="shrink-0 text-muted">{label}</dt>
      <dd className="text-right font-medium wrap-anywhere">{children}</dd>
    </div>
  );
}
