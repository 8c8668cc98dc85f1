export { SeriesListPage as default } from '@/features/catalogue/series-list-page';
