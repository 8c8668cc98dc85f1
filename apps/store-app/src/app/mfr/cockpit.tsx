export { CockpitScreen as default } from '@/features/figures/cockpit-screen';
