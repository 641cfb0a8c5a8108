import type { ReactNode } from 'react';

/** Text that a user wrote, with its line breaks. */
export function Quote({ caption, text }: { caption: string; text: string }): ReactNode {
  return (
    <figure className="rounded bg-fill px-3.5 py-3">
      <figcaption className="pb-1 text-xs font-semibold text-muted">{caption}</figcaption>
      <blockquote dir="auto" className="leading-relaxed wrap-anywhere whitespace-pre-wrap">
        {text}
      </blockquote>
    </figure>
  );
}
