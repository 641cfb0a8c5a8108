import type { ReactNode } from 'react';

export function Avatar({ name }: { name: string }): ReactNode {
  const [initial] = name;
  return (
    <span
      aria-hidden
      className="grid size-7 shrink-0 place-items-center rounded-full bg-green-tint text-xs font-semibold text-green uppercase"
    >
      {initial}
    </span>
  );
}
