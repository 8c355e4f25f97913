export { EmergencyContactsScreen as default } from '@/features/settings';
