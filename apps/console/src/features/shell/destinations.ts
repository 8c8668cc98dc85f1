import { Gauge, HeartPulse, Layers, Package, Store, Tags } from 'lucide-react';

export const DESTINATIONS = [
  { key: 'cockpit', href: '/', icon: Gauge },
  { key: 'orders', href: '/orders', icon: Package },
  { key: 'series', href: '/series', icon: Layers },
  { key: 'prices', href: '/prices', icon: Tags },
  { key: 'stores', href: '/stores', icon: Store },
  { key: 'health', href: '/store-health', icon: HeartPulse },
] as const;
