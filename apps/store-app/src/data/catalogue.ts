import type { User } from '@windoor/contract';
import type { PriceList } from '@windoor/domain';
import { useMemo } from 'react';
import { useApiQuery } from './reads';

const NOBODY: User[] = [];

export function usePriceList(): PriceList | undefined {
  const series = useApiQuery('listSeries').data;
  const services = useApiQuery('listServices').data;
  return useMemo(() => series && services && { series, services }, [series, services]);
}

export const useStaff = (): User[] => useApiQuery('listStaff').data ?? NOBODY;
