import type { Organisation, Quote } from '@windoor/contract';
import { exact, formatMoney, formatPercent, formatPhone, type PricedQuote } from '@windoor/domain';
import { drawSymbol, LEGEND, toSvg } from '@windoor/drawing';
import { LANGUAGE_TAGS } from '@windoor/locales';
import { html, Markup } from '../html';
import type { Words } from '../words';
import { qrCode } from '../qr';
import { chargeRow, lineRow } from './rows';
import { sheetStyles } from './styles';

export interface QuoteSheet {
  quote: PricedQuote &
    Pick<
      Quote,
      'number' | 'version' | 'status' | 'customerName' | 'validUntil' | 'note' | 'shareUrl'
    >;
  brand: Pick<Organisation, 'name' | 'brandColor'>;
  store: Pick<Organisation, 'name' | 'address' | 'phone'>;
}

const entry = (label: string, value: string, className = '') =>
  html`<div class="${className}">
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;

const heading = ({ quote, brand, store }: QuoteSheet, t: Words) =>
  html`<header>
      <div>
        <p class="brand">${brand.name}</p>
        <p>${store.name}${store.phone && ` · ${formatPhone(store.phone)}`}</p>
        <p>${store.address}</p>
      </div>
      <div class="end">
        <h1>${t('quoteSheet.title')}</h1>
        <p>${quote.number}</p>
        <p>${t('quoteSheet.version', { version: quote.version })}</p>
      </div>
    </header>
    <dl class="facts">
      ${entry(t('quoteSheet.customer'), quote.customerName)}
      ${entry(t('quoteSheet.status'), t(`terms.quoteStatus.${quote.status}`), 'end')}
      ${entry(t('quoteSheet.validUntil'), quote.validUntil, 'end')}
    </dl>`;

const legend = (t: Words) =>
  html`<section class="legend muted">
    <h2>${t('drawings.legendTitle')}</h2>
    ${LEGEND.map((symbol) => {
      const picture = new Markup(toSvg(drawSymbol(symbol, 20)));
      return html`<span>${picture}${t(`drawings.legend.${symbol.key}`)}</span>`;
    })}
    <p>${t('drawings.legendNote')} ${t('quoteSheet.areaNote')}</p>
  </section>`;

function closing({ quote }: QuoteSheet, t: Words): Markup {
  const discount = `${t('quoteSheet.discount')} ${formatPercent(quote.discountPct)}`;
  const isDiscounted = exact(quote.discountAmount).gt(0);
  return html`<section class="closing">
    ${
      quote.shareUrl &&
      html`<div class="scan">
        ${qrCode(quote.shareUrl)}
        <p class="muted">${t('quoteSheet.scan')}</p>
      </div>`
    }
    <dl class="totals">
      ${entry(t('quoteSheet.subtotal'), formatMoney(quote.subtotal))}
      ${isDiscounted && entry(discount, `-${formatMoney(quote.discountAmount)}`)}
      ${entry(t('quoteSheet.total'), formatMoney(quote.total), 'total')}
    </dl>
  </section>`;
}

/** A quote as a self-contained A4 page: it loads nothing, so it prints without a connection. */
export function renderQuoteSheet(sheet: QuoteSheet, t: Words): string {
  const { quote, brand } = sheet;
  return html`<!doctype html>
    <html lang="${LANGUAGE_TAGS[t.language]}">
      <head>
        <meta charset="utf-8" />
        <title>${t('quoteSheet.title')} ${quote.number}</title>
        ${sheetStyles(brand.brandColor)}
      </head>
      <body>
        ${heading(sheet, t)}
        <table>
          <thead>
            <tr>
              <th>${t('drawings.view.inside')}</th>
              <th>${t('quoteSheet.item')}</th>
              <th class="end">${t('quoteSheet.area')}</th>
              <th class="end">${t('quoteSheet.quantity')}</th>
              <th class="end">${t('quoteSheet.amount')}</th>
            </tr>
          </thead>
          <tbody>
            ${quote.lines.map((line) => lineRow(line, t))}
            ${quote.charges.map((charge) => chargeRow(charge, t))}
          </tbody>
        </table>
        ${legend(t)} ${closing(sheet, t)}
        ${
          quote.note &&
          html`<section class="note">
            <h2>${t('quoteSheet.note')}</h2>
            <p>${quote.note}</p>
          </section>`
        }
      </body>
    </html>`.source;
}
