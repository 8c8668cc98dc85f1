import type { Order } from '@windoor/contract';
import type { Material } from '@windoor/domain';
import { Card, CardBody, CardHeader } from '@windoor/web-ui/card';
import { Table, Td, Th } from '@windoor/web-ui/table';
import { Loaded } from '@/components/loaded';
import { useT } from '@/lib/i18n';
import { useApiQuery } from '@/lib/queries';

export function BomCard({ order: { id, status, events } }: { order: Order }) {
  const t = useT();
  const isFrozen = events.some((event) => event.status === 'accepted');
  const bom = useApiQuery('getOrderBom', { params: { id } }, { enabled: isFrozen });
  if (status === 'cancelled' && !isFrozen) return null;
  return (
    <Card aria-label={t('orders.bom')}>
      <CardHeader title={t('orders.bom')} description={isFrozen ? t('orders.bomFrozen') : ''} />
      {isFrozen ? (
        <Loaded query={bom}>{(materials) => <MaterialTable materials={materials} />}</Loaded>
      ) : (
        <CardBody className="text-muted text-sm">{t('refusals.bom_not_ready')}</CardBody>
      )}
    </Card>
  );
}

function MaterialTable({ materials }: { materials: Material[] }) {
  const t = useT();
  if (materials.length === 0)
    return <CardBody className="text-muted text-sm">{t('orders.bomEmpty')}</CardBody>;
  return (
    <Table>
      <thead>
        <tr>
          <Th>{t('orders.material')}</Th>
          <Th numeric>{t('orders.quantity')}</Th>
        </tr>
      </thead>
      <tbody>
        {materials.map(({ material, unit, quantity }) => (
          <tr key={`${unit}:${material}`}>
            <Td>{material}</Td>
            <Td numeric className="font-semibold">
              {quantity} {t(`terms.bomUnit.${unit}`)}
            </Td>
          </tr>
        ))}
      </tbody>
    </Table>
  );
}
