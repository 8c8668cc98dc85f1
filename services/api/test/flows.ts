import { randomUUID } from 'node:crypto';

export const byId = ({ id }) => ({ params: { id } });

/** The problem that a call was refused with. */
export const refusal = (call) =>
  call.then(
    () => null,
    (error) => error.problem,
  );

export const addLead = (user, fields = {}) =>
  user.saveLead({
    params: { id: randomUUID() },
    body: { name: '张伟', phone: '13123456789', source: 'walk_in', ...fields },
  });

export const fixedLine = (series, widthMm = 1000, heightMm = 1000, fields = {}) => ({
  id: randomUUID(),
  qty: 1,
  design: {
    id: randomUUID(),
    widthMm,
    heightMm,
    panes: [{ x: 0, y: 0, w: widthMm, h: heightMm, opening: 'fixed' }],
    seriesId: series.id,
    colour: 'Grey',
  },
  ...fields,
});

export async function draftQuote({ sales, series }, fields = {}) {
  const lead = await addLead(sales);
  return sales.saveQuote({
    params: { id: randomUUID() },
    body: { leadId: lead.id, discountPct: '0', lines: [fixedLine(series)], ...fields },
  });
}

export const editQuote = (user, quote, changes = {}) =>
  user.saveQuote({
    ...byId(quote),
    body: {
      leadId: quote.leadId,
      discountPct: quote.discountPct,
      lines: quote.lines,
      baseRevision: quote.revision,
      ...changes,
    },
  });

export const share = (user, quote) =>
  user.shareQuote({ ...byId(quote), body: { expectedTotal: quote.total } });

export const byLink = ({ shareToken }) => ({ params: { token: shareToken } });

export async function acceptedQuote(business, fields = {}) {
  const quote = await share(business.sales, await draftQuote(business, fields));
  return business.sales.acceptQuote({ ...byId(quote), body: { version: quote.version } });
}

export const placeOrder = async (business, fields = {}) =>
  business.sales.convertQuote(byId(await acceptedQuote(business, fields)));

export const move = (user, order, status, reason = undefined) =>
  user.setOrderStatus({ ...byId(order), body: { status, reason } });

export const reprice = (admin, series, changes) =>
  admin.saveSeries({ ...byId(series), body: { ...series, ...changes } });
