export { WaitingScreen as default } from '@/features/nudges';
