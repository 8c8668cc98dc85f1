import { colord } from 'colord';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { brandPalette, DEFAULT_BRAND_COLOR, neutrals, tones } from './index';

const anyColor = fc
  .integer({ min: 0, max: 0xffffff })
  .map((n) => `#${n.toString(16).padStart(6, '0')}`);

test('the default brand colour is used as it is on white', () => {
  expect(brandPalette(DEFAULT_BRAND_COLOR, '#ffffff').accent).toBe(DEFAULT_BRAND_COLOR);
});

test('any brand colour stays readable on every surface', () => {
  fc.assert(
    fc.property(anyColor, fc.constantFrom(...Object.values(neutrals)), (color, { surface }) => {
      const { accent, onAccent, tint } = brandPalette(color, surface);
      for (const ground of [surface, tint, onAccent]) {
        expect(colord(accent).contrast(ground)).toBeGreaterThanOrEqual(4.5);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('status pills are readable', () => {
  for (const { text, tint } of [...Object.values(tones.light), ...Object.values(tones.dark)]) {
    expect(colord(text).contrast(tint)).toBeGreaterThanOrEqual(4.5);
  }
});
