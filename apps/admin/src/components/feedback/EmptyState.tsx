import type { ReactNode } from 'react';
import { Icon, type IconName } from '../base/Icon';
import { TONE_CLASSES, type Tone } from '../base/Pill';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'green',
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <div role="status" className="grid justify-items-center gap-1 px-6 py-14 text-center">
      <span className={`mb-2 grid size-12 place-items-center rounded-full ${TONE_CLASSES[tone]}`}>
        <Icon name={icon} size={24} />
      </span>
      <p className="text-base font-semibold">{title}</p>
      <p className="mb-2 max-w-md text-muted">{message}</p>
      {children}
    </div>
  );
}
