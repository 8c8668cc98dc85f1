export { NewLeadScreen as default } from '@/features/leads/new-lead-screen';
