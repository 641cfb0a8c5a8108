import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

export function renderPage(title: string, body: ReactNode): string {
  const html = renderToStaticMarkup(
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <link rel="icon" href="/favicon.png" />
        <link rel="stylesheet" href="/panel.css" />
      </head>
      <body>{body}</body>
    </html>,
  );
  return `<!doctype html>${html}`;
}
