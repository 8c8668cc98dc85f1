export { HealthPage as default } from '@/features/figures/health-page';
