export { ThreadScreen } from './thread/ThreadScreen';
export { WaitingScreen } from './waiting/WaitingScreen';
