import { describeError } from '@goreto/core';
import type { ReactNode } from 'react';
import { Icon, type IconName } from '../base/Icon';
import { TONE_CLASSES, type Tone } from '../base/Pill';

interface BannerProps {
  tone: Tone;
  icon?: IconName;
  action?: ReactNode;
  children: ReactNode;
}

export function Banner({ tone, icon = 'warning', action, children }: BannerProps): ReactNode {
  return (
    <div
      role="alert"
      className={`flex w-full items-center gap-2.5 rounded px-3.5 py-2.5 font-medium ${TONE_CLASSES[tone]}`}
    >
      <Icon name={icon} />
      <p className="grow wrap-anywhere">{children}</p>
      {action}
    </div>
  );
}

export function ErrorBanner({ error }: { error: Error | null }): ReactNode {
  return error && <Banner tone="red">{describeError(error)}</Banner>;
}
