export { LeadsScreen as default } from '@/features/leads/leads-screen';
