import { router } from 'expo-router';
import { useLeads } from '@/data';
import { useT } from '@/i18n';
import { Banner } from '@/ui';

export function DuplicateWarning({ existingId }: { existingId: string }) {
  const t = useT();
  const open = () => router.push(`/leads/${existingId}`);
  return (
    <Banner
      tone="amber"
      message={t('leads.duplicate.warning')}
      action={{ label: t('leads.duplicate.open'), onPress: open }}
    />
  );
}

/** Warns, before saving, when another of the store's leads has this phone. */
export function DuplicateCheck({ leadId, e164 }: { leadId: string; e164: string }) {
  const others = useLeads({ q: e164 }).rows.filter(
    ({ id, phone }) => phone === e164 && id !== leadId,
  );
  const oldest = others.at(-1);
  return oldest ? <DuplicateWarning existingId={oldest.id} /> : null;
}
