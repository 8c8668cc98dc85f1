import { type Owned, whyNotAssign } from '@windoor/domain';
import { useStaff } from '@/data';
import { useT } from '@/i18n';
import { useMember } from '@/stores/session';
import { Chip, Row } from '@/ui';

interface Props extends Owned {
  onChange: (assigneeId: string | null) => void;
}

/** Offers only the people to whom this user may hand the lead. */
export function AssigneeChips({ assigneeId, onChange }: Props) {
  const t = useT();
  const { actor, user } = useMember();
  const colleagues = useStaff().filter(({ id, active }) => active && id !== user.id);
  const choices = [user, ...colleagues, { id: null, displayName: t('leads.unassigned') }];
  return (
    <Row wrap>
      {choices
        .filter(({ id }) => !whyNotAssign(actor, { assigneeId }, id))
        .map(({ id, displayName }) => (
          <Chip
            key={id ?? 'nobody'}
            label={displayName}
            selected={id === assigneeId}
            onPress={() => onChange(id)}
          />
        ))}
    </Row>
  );
}
