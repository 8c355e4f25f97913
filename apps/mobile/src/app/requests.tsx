export { RequestsScreen as default } from '@/features/circle';
