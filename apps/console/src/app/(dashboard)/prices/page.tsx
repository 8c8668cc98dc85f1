export { PricesPage as default } from '@/features/catalogue/prices-page';
