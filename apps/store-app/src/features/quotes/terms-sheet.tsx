import { quoteInput, report } from '@windoor/contract';
import { DISCOUNT_CAPS, exact, whyNotDiscount } from '@windoor/domain';
import { z } from 'zod';
import { useT } from '@/i18n';
import { useMember, useToday } from '@/stores/session';
import { Button, confirm, DateField, Sheet, TextField, useSchemaForm } from '@/ui';
import type { QuoteEditor } from './use-quote-editor';

const { discountPct, validUntil, note } = quoteInput.shape;
const termsInput = z.object({ discountPct, validUntil, note: note.unwrap() });

export function TermsSheet({ editor, onClose }: { editor: QuoteEditor; onClose: () => void }) {
  const t = useT();
  const today = useToday();
  const { role } = useMember().actor;
  const withinCap = termsInput.superRefine(
    (terms, context) =>
      report(context, whyNotDiscount(role, terms.discountPct, editor.quote.discountPct)),
    { when: ({ issues }) => issues.length === 0 },
  );
  const form = useSchemaForm(withinCap, termsInput.parse(editor.draft));
  const apply = form.submit(async (terms) => {
    await editor.changeTerms({ ...terms, discountPct: exact(terms.discountPct).toFixed() });
    onClose();
  });
  const { isDirty, isSubmitting } = form.formState;

  async function close() {
    const question = {
      title: t('quotes.changes.discard'),
      confirmLabel: t('quotes.changes.discardConfirm'),
      danger: true,
    };
    if (!isDirty || (await confirm(question))) onClose();
  }

  return (
    <Sheet
      visible
      title={t('quotes.terms.title')}
      onClose={() => void close()}
      footer={<Button label={t('quotes.terms.apply')} onPress={apply} loading={isSubmitting} />}
    >
      <TextField
        control={form.control}
        name="discountPct"
        label={t('quoteSheet.discount')}
        hint={t('quotes.terms.cap', { max: DISCOUNT_CAPS[role] })}
        suffix="%"
        keyboardType="decimal-pad"
      />
      <DateField
        control={form.control}
        name="validUntil"
        label={t('quoteSheet.validUntil')}
        min={today}
      />
      <TextField control={form.control} name="note" label={t('quotes.terms.note')} multiline />
    </Sheet>
  );
}
