import { isDeepStrictEqual } from 'node:util';
import type { Quote, quoteInput } from '@windoor/contract';
import {
  defaultValidUntil,
  enforce,
  exact,
  findSeries,
  type PriceList,
  priceQuote,
  type QuoteLine,
  refuse,
  whyNotActOnQuote,
  whyNotChange,
  whyNotDiscount,
  whyNotOffered,
} from '@windoor/domain';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { nextNumber } from '../../db/queries';
import { quoteLines, quotes } from '../../db/schema';
import { readPriceList } from '../catalogue/services';
import type { MemberContext } from '../context';
import { advanceLead, lockLead } from '../leads/records';
import { getQuote } from './read';
import {
  announceQuote,
  approvalOf,
  findQuoteState,
  type QuoteRow,
  readLines,
  updateQuote,
} from './records';

type QuoteInput = z.output<typeof quoteInput>;

/** Fills in what each line left out from its saved self, and checks the designs that changed. */
function completeLines(
  input: QuoteInput,
  savedLines: QuoteLine[],
  priceList: PriceList,
): QuoteLine[] {
  return input.lines.map(({ id, qty, room, design: sent }, index) => {
    const saved = savedLines.find((line) => line.id === id);
    const keptOptions = saved?.design.seriesId === sent.seriesId ? saved.design.optionIds : [];
    const design = {
      ...sent,
      kind: sent.kind ?? saved?.design.kind ?? 'window',
      optionIds: sent.optionIds ?? keptOptions,
    };
    const refusal = isDeepStrictEqual(design, saved?.design)
      ? null
      : whyNotOffered(design, findSeries(priceList, design.seriesId));
    enforce(refusal && { ...refusal, path: `lines.${index}.design.${refusal.path ?? ''}` });
    return { id, qty, room: room ?? saved?.room ?? '', design };
  });
}

const contentOf = (
  quote: Pick<QuoteRow, 'discountPct' | 'validUntil' | 'note' | 'charges'>,
  lines: QuoteLine[],
) => [
  exact(quote.discountPct).toFixed(),
  quote.validUntil,
  quote.note,
  quote.charges,
  lines.map(({ id, qty, room, design }) => [id, qty, room, design]),
];

export async function saveQuote(
  context: MemberContext,
  id: string,
  input: QuoteInput,
): Promise<Quote> {
  const { tx, caller, today, now } = context;
  const lead = await lockLead(tx, input.leadId);
  const [saved] = await findQuoteState(tx, id, lead, today);
  if (saved && saved.leadId !== lead.id) refuse('quote_lead_is_fixed');
  enforce(saved ? whyNotActOnQuote(caller, saved, 'edit') : whyNotChange(caller, lead));
  if (saved && input.baseRevision !== saved.revision) refuse('stale_revision');
  enforce(whyNotDiscount(caller.role, input.discountPct, saved?.discountPct));

  const priceList = await readPriceList(context);
  const savedLines = saved ? await readLines(tx, [id]) : [];
  const lines = completeLines(input, savedLines, priceList);
  const terms = {
    discountPct: input.discountPct,
    validUntil: input.validUntil ?? saved?.validUntil ?? defaultValidUntil(today),
    note: input.note ?? saved?.note ?? '',
    charges: input.charges ?? saved?.charges ?? [],
  };
  if (saved && isDeepStrictEqual(contentOf(saved, savedLines), contentOf(terms, lines)))
    return getQuote(context, id);

  const priced = priceQuote({ ...terms, lines }, priceList);
  const approvedBasis = caller.role === 'store_manager' ? approvalOf(priced) : saved?.approvedBasis;
  const fields = { ...terms, approvedBasis, total: priced.total, lineCount: lines.length };
  const { storeId } = lead;
  if (saved) {
    const version = saved.status === 'draft' ? saved.version : saved.version + 1;
    await updateQuote(context, saved, {
      ...fields,
      status: 'draft',
      version,
      revision: saved.revision + 1,
    });
    await tx.delete(quoteLines).where(eq(quoteLines.quoteId, id));
  } else {
    const number = await nextNumber(tx, storeId, 'Q', today);
    await tx
      .insert(quotes)
      .values({ ...fields, id, storeId, leadId: lead.id, number, createdAt: now, updatedAt: now });
    announceQuote(context, { id, storeId });
  }
  if (lines.length > 0) {
    await tx.insert(quoteLines).values(
      lines.map((line, position) => ({
        ...line,
        position,
        storeId,
        quoteId: id,
        designId: line.design.id,
      })),
    );
    await advanceLead(context, lead, 'design_saved');
  }
  return getQuote(context, id);
}
