export { CheckInCard } from './CheckInCard';
export { CheckInRingScreen } from './CheckInRingScreen';
export { CheckInScreen } from './CheckInScreen';
