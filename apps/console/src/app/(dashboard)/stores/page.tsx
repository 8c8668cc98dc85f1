export { StoresPage as default } from '@/features/stores/stores-page';
