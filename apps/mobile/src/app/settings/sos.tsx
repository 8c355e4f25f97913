export { SosSettingsScreen as default } from '@/features/settings';
