export { MascotScreen as default } from '@/features/settings';
