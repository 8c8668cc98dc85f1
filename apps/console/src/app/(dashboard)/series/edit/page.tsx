export { SeriesPage as default } from '@/features/catalogue/series-page';
