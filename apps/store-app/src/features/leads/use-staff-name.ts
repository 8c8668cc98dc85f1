import { useStaff } from '@/data';
import { useT } from '@/i18n';

export function useStaffName(): (userId: string | null) => string {
  const t = useT();
  const staff = useStaff();
  return (userId) =>
    userId === null
      ? t('leads.unassigned')
      : (staff.find(({ id }) => id === userId)?.displayName ?? t('leads.colleague'));
}
