/* Import after Tailwind. The variables come from <Theme>, which reads the design tokens. */
@source './';
@custom-variant dark (&:where(.dark, .dark *));

@theme inline {
  --color-*: initial;
  --color-page: var(--page);
  --color-surface: var(--surface);
  --color-border: var(--border);
  --color-text: var(--text);
  --color-muted: var(--muted);
  --color-accent: var(--accent);
  --color-on-accent: var(--on-accent);
  --color-tint: var(--tint);
  --color-scrim: var(--scrim);
  --color-grey: var(--grey);
  --color-grey-tint: var(--grey-tint);
  --color-blue: var(--blue);
  --color-blue-tint: var(--blue-tint);
  --color-violet: var(--violet);
  --color-violet-tint: var(--violet-tint);
  --color-green: var(--green);
  --color-green-tint: var(--green-tint);
  --color-amber: var(--amber);
  --color-amber-tint: var(--amber-tint);
  --color-red: var(--red);
  --color-red-tint: var(--red-tint);
  --radius-control: var(--control-radius);
  --radius-card: var(--card-radius);
  --radius-dialog: var(--dialog-radius);
  --font-sans: var(--font-stack);
}

@layer base {
  * {
    @apply border-border;
  }

  body {
    @apply text-text antialiased;
  }

  :focus-visible {
    @apply outline-accent outline-2 outline-offset-2;
  }
}
