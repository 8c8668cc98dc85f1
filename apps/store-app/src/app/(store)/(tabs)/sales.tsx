export { SalesScreen as default } from '@/features/figures/sales-screen';
