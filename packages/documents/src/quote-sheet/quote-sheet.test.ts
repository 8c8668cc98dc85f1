import { priceQuote } from '@windoor/domain';
import { createTranslators } from '@windoor/locales';
import { describe, expect, it } from 'vitest';
import { qrCode } from '../qr';
import { renderQuoteSheet } from '.';

const { en, zh } = createTranslators({});
const LINK = 'https://windoor.example/q/token';

function sheetOf({ text = '主卧', discountPct = '10', shareUrl = LINK } = {}) {
  const series = {
    id: 'series',
    name: text,
    unitPricePerM2: '880.00',
    minBillableM2: '1.00',
    swatches: {},
    openingSurcharges: { casement_left: '450.00', casement_right: '450.00' },
    options: [],
  };
  const panes = ['casement_left', 'fixed', 'casement_right'].map((opening, index) => ({
    x: index * 800,
    y: 0,
    w: 800,
    h: 1500,
    opening,
  }));
  const design = {
    kind: 'window',
    widthMm: 2400,
    heightMm: 1500,
    panes,
    seriesId: series.id,
    colour: text,
    optionIds: [],
  };
  const priced = priceQuote(
    {
      lines: [{ id: 'line', qty: 2, room: text, design }],
      charges: [{ id: 'charge', kind: 'one_off', name: text, price: '364.00' }],
      discountPct,
    },
    { series: [series], services: [] },
  );
  const facts = { number: 'Q-0007', version: 2, status: 'sent', validUntil: '2027-06-30' };
  return {
    quote: { ...priced, ...facts, customerName: text, note: text, shareUrl },
    brand: { name: text, brandColor: '#0f766e' },
    store: { name: text, address: text, phone: '+8613123456789' },
  };
}

describe('the quote sheet', () => {
  it('shows each line, the discount and the total', () => {
    const page = renderQuoteSheet(sheetOf(), en);
    for (const figure of ['3.60 m²', '¥8,136.00', '¥8,500.00', '-¥850.00', '¥7,650.00']) {
      expect(page).toContain(figure);
    }
    expect(renderQuoteSheet(sheetOf({ discountPct: '0' }), en)).not.toContain('Discount');
  });

  it('draws each line, with the viewpoint and a legend, in the brand colour', () => {
    const page = renderQuoteSheet(sheetOf(), zh);
    for (const part of ['大样图，2400 × 1500 毫米', '内视图', '图例', 'lang="zh-CN"', '#0f766e']) {
      expect(page).toContain(part);
    }
  });

  it('carries a QR code of the link only when there is one', () => {
    expect(renderQuoteSheet(sheetOf(), en)).toContain(qrCode(LINK).source);
    expect(renderQuoteSheet(sheetOf({ shareUrl: null }), en)).not.toContain('Scan');
  });

  it('keeps typed text as text', () => {
    const page = renderQuoteSheet(sheetOf({ text: '<i>"A" & B</i>' }), en);
    expect(page).not.toContain('<i>');
    expect(page).toContain('&#60;i&#62;&#34;A&#34; &#38; B');
  });
});
