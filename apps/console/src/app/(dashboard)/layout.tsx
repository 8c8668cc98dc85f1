export { Dashboard as default } from '@/features/shell/dashboard';
