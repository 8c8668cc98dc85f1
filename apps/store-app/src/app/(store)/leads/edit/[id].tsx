export { EditLeadScreen as default } from '@/features/leads/edit-lead-screen';
