@import 'tailwindcss' source('.');
@import '@fontsource-variable/inter';

@theme {
  --font-sans: 'Inter Variable', system-ui, sans-serif;
  --text-sm: 0.8125rem;

  --color-*: initial;
  --color-page: light-dark(#f4f5f4, #121414);
  --color-card: light-dark(#ffffff, #1c1e1d);
  --color-fill: light-dark(#f1f3f1, #262928);
  --color-line: light-dark(#e1e5e1, #2f3331);
  --color-outline: light-dark(#868f89, #737c77);
  --color-ink: light-dark(#111827, #eef1ef);
  --color-muted: light-dark(#59626c, #a3aca7);
  --color-on-solid: light-dark(#ffffff, #0b140d);
  --color-scrim: #0009;

  --color-green: light-dark(#1b7d2c, #55c26b);
  --color-green-tint: light-dark(#ebf8ef, #172e1d);
  --color-amber: light-dark(#a34a08, #f2b155);
  --color-amber-tint: light-dark(#fff4e5, #35280f);
  --color-red: light-dark(#c02525, #ff8a85);
  --color-red-tint: light-dark(#fdecec, #3a1b1b);
  --color-blue: light-dark(#1d4ed8, #8fb4ff);
  --color-blue-tint: light-dark(#e8f1fe, #19253d);
}

@layer base {
  :root {
    color-scheme: light dark;
  }
  :root[data-theme='light'] {
    color-scheme: light;
  }
  :root[data-theme='dark'] {
    color-scheme: dark;
  }
  * {
    @apply border-line;
  }
  body {
    @apply bg-page text-sm text-ink antialiased;
  }
  button:enabled {
    @apply cursor-pointer;
  }
  :focus-visible {
    @apply outline-2 outline-offset-2 outline-green;
  }
}

@utility card {
  @apply rounded-md border bg-card;
}

@utility caption {
  @apply text-[0.6875rem] font-semibold tracking-wider text-muted uppercase;
}

/* On a narrow screen a table cell is one line of its row, with its column's heading. */
@utility stacked-cell {
  @variant max-sm {
    @apply flex max-w-none! items-center justify-end gap-2 py-1! text-right! wrap-anywhere!;
    @apply before:mr-auto before:shrink-0 before:text-muted before:content-[attr(data-heading)];
  }
}

@utility text-input {
  @apply h-9 w-full rounded border border-outline bg-card px-3 placeholder:text-muted aria-invalid:border-red pointer-coarse:min-h-11;
}

@utility text-link {
  @apply font-medium text-green underline underline-offset-2;
}
