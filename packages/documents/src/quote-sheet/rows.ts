import { formatMoney, type PricedCharge, type PricedLine } from '@windoor/domain';
import { drawDesign, toSvg } from '@windoor/drawing';
import { html, Markup } from '../html';
import type { Words } from '../words';

const DRAWING = { width: 200, height: 160, dimensions: true };

export function lineRow(line: PricedLine, t: Words): Markup {
  const { widthMm: width, heightMm: height, kind, colour } = line.design;
  const drawing = toSvg(drawDesign(line, DRAWING), t('drawings.label', { width, height }));
  const rates = [
    `${formatMoney(line.unitPricePerM2)}/m² × ${line.areaM2}`,
    ...line.surcharges.map(
      ({ opening, price, count }) =>
        `${t(`terms.opening.${opening}`)} ${formatMoney(price)} × ${count}`,
    ),
    ...line.options.map(({ name, price, units }) => `${name} ${formatMoney(price)} × ${units}`),
  ];
  return html`<tr>
    <td class="drawing">${new Markup(drawing)}</td>
    <td>
      <p class="name">
        <span class="mark">${line.mark}</span> ${line.room || t(`terms.designKind.${kind}`)}
      </p>
      <p>${line.seriesName} · ${colour}</p>
      <p>${width} × ${height} mm</p>
      ${rates.map((rate) => html`<p class="muted">${rate}</p>`)}
    </td>
    <td class="end">${line.areaM2} m²</td>
    <td class="end">${line.qty}</td>
    <td class="end name">${formatMoney(line.linePrice)}</td>
  </tr>`;
}

export const chargeRow = (charge: PricedCharge, t: Words): Markup =>
  html`<tr>
    <td colspan="3">
      <b>${charge.name}</b>
      <span class="muted">${formatMoney(charge.price)} ${t(`terms.basis.${charge.basis}`)}</span>
    </td>
    <td class="end">${charge.units}</td>
    <td class="end name">${formatMoney(charge.linePrice)}</td>
  </tr>`;
