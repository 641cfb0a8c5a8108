import type { ReactNode } from 'react';

interface PanelProps {
  title: string;
  isCard?: boolean;
  children: ReactNode;
}

export function Panel({ title, isCard, children }: PanelProps): ReactNode {
  return (
    <section
      aria-label={title}
      className={`flex min-w-0 flex-col gap-1.5 ${isCard ? 'card p-4' : ''}`}
    >
      <h2 className="caption">{title}</h2>
      {children}
    </section>
  );
}
