export { CockpitPage as default } from '@/features/figures/cockpit-page';
