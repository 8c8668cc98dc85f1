import { brandPalette, FONT_STACK, neutrals } from '@windoor/presets/tokens';
import { Markup } from '../html';

export function sheetStyles(brandColor: string): Markup {
  const { page, surface, border, text, muted } = neutrals.light;
  const { accent, onAccent, tint } = brandPalette(brandColor, surface);
  return new Markup(`<style>
    @page { size: A4; margin: 14mm; }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    body { font: 12px/1.5 ${FONT_STACK}; color: ${text}; overflow-wrap: anywhere;
      -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    svg { display: block; }
    header { display: flex; justify-content: space-between; gap: 24px; padding: 20px 24px;
      border-radius: 12px; background: ${accent}; color: ${onAccent}; }
    h1, .brand { font-size: 22px; font-weight: 800; line-height: 1.3; }
    h2 { font-size: 12px; }
    .end { text-align: right; white-space: nowrap; }
    .muted, dt, th { color: ${muted}; }
    .facts { display: flex; justify-content: space-between; gap: 32px; padding: 16px 24px; }
    .facts dd { font-size: 14px; font-weight: 700; }
    table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
    th { background: ${page}; font-weight: 600; text-align: left; white-space: nowrap; }
    th, td { padding: 8px 10px; border-bottom: 1px solid ${border}; }
    tr, .closing, .legend { break-inside: avoid; }
    .drawing { width: 220px; }
    .name { font-size: 14px; font-weight: 700; }
    .mark { padding: 1px 7px; border-radius: 6px; background: ${tint}; color: ${accent}; }
    .legend { display: flex; flex-wrap: wrap; gap: 6px 14px; align-items: center; padding: 10px; }
    .legend span { display: flex; gap: 5px; align-items: center; }
    .legend p { width: 100%; }
    .closing { display: flex; justify-content: space-between; gap: 32px; margin-top: 12px; }
    .scan { display: flex; gap: 10px; align-items: center; }
    .scan svg { flex: none; width: 104px; height: 104px; }
    .totals { flex: none; width: 280px; margin-left: auto; }
    .totals div { display: flex; justify-content: space-between; align-items: baseline; padding: 4px 14px; }
    .totals .total { margin-top: 6px; padding: 10px 14px; border-radius: 10px; background: ${tint}; }
    .total dt, .total dd { color: ${accent}; font-weight: 800; }
    .total dd { font-size: 22px; }
    .note { margin-top: 16px; padding: 0 10px; }
    .note p { white-space: pre-wrap; }
  </style>`);
}
