import type { ReactNode } from 'react';

export const TONE_CLASSES = {
  green: 'bg-green-tint text-green',
  amber: 'bg-amber-tint text-amber',
  red: 'bg-red-tint text-red',
  blue: 'bg-blue-tint text-blue',
  grey: 'bg-fill text-muted',
};

export type Tone = keyof typeof TONE_CLASSES;

export function Pill({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  return (
    <span
      className={`inline-block rounded-full px-2 py-0.5 text-xs font-semibold whitespace-nowrap ${TONE_CLASSES[tone]}`}
    >
      {children}
    </span>
  );
}
