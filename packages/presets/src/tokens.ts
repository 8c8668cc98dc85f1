export type Scheme = 'light' | 'dark';

export const DEFAULT_BRAND_COLOR = '#4f52e8';

export interface Neutrals {
  page: string;
  surface: string;
  border: string;
  text: string;
  muted: string;
}

export const neutrals = {
  light: {
    page: '#f9fafb',
    surface: '#ffffff',
    border: '#e5e7eb',
    text: '#111827',
    muted: '#6b7280',
  },
  darkWeb: {
    page: '#030712',
    surface: '#111827',
    border: '#1f2937',
    text: '#ffffff',
    muted: '#9ca3af',
  },
  darkPhone: {
    page: '#0d0d14',
    surface: '#141425',
    border: '#2a2a3a',
    text: '#ffffff',
    muted: '#94a3b8',
  },
} as const satisfies Record<string, Neutrals>;

export type Tone = 'grey' | 'blue' | 'violet' | 'green' | 'amber' | 'red';

export const tones: Record<Scheme, Record<Tone, { text: string; tint: string }>> = {
  light: {
    grey: { text: '#4b5563', tint: '#f3f4f6' },
    blue: { text: '#1d4ed8', tint: '#dbeafe' },
    violet: { text: '#6d28d9', tint: '#ede9fe' },
    green: { text: '#166534', tint: '#dcfce7' },
    amber: { text: '#92400e', tint: '#fef3c7' },
    red: { text: '#b91c1c', tint: '#fee2e2' },
  },
  dark: {
    grey: { text: '#d1d5db', tint: '#272b3a' },
    blue: { text: '#93c5fd', tint: '#172554' },
    violet: { text: '#c4b5fd', tint: '#2e1065' },
    green: { text: '#86efac', tint: '#0b3320' },
    amber: { text: '#fcd34d', tint: '#422a06' },
    red: { text: '#fca5a5', tint: '#450a0a' },
  },
};

/** A status wears the same colour in every client. */
export const statusTones = {
  lead: {
    new: 'blue',
    contacted: 'grey',
    measured: 'violet',
    quoted: 'amber',
    won: 'green',
    lost: 'red',
  },
  quote: { draft: 'grey', sent: 'blue', accepted: 'green', expired: 'amber', void: 'red' },
  order: {
    submitted: 'grey',
    accepted: 'blue',
    in_production: 'violet',
    shipped: 'amber',
    installed: 'green',
    cancelled: 'red',
  },
} as const satisfies Record<string, Record<string, Tone>>;

export const radius = { control: 8, card: 12, dialog: 16, sheet: 24 } as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const MIN_TOUCH_TARGET = 44;

export const FONT_STACK =
  "system-ui, -apple-system, 'Segoe UI', Roboto, 'PingFang SC', 'Microsoft YaHei', 'Noto Sans CJK SC', sans-serif";
