export { HealthScreen as default } from '@/features/figures/health-screen';
