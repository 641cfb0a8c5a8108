import { MARK_SHAPES } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';

const MARK_PATHS = MARK_SHAPES.map(
  ({ d, fill, stroke, strokeWidth }) =>
    `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
).join('');
const MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64" stroke-linecap="round" stroke-linejoin="round">${MARK_PATHS}</svg>`;

export const FAVICON_URL = `data:image/svg+xml,${encodeURIComponent(MARK_SVG)}`;

export function Logo(): ReactNode {
  return (
    <p className="flex items-center gap-2">
      <img src={FAVICON_URL} alt="" className="size-7" />
      <span className="text-lg font-bold tracking-tight">{t('common.appName')}</span>
      <span className="caption rounded bg-fill px-1.5 py-0.5">{t('common.staff')}</span>
    </p>
  );
}
