export { QuickAnswers } from './QuickAnswers';
export { RingBar } from './RingBar';
export { RingOverlay } from './RingOverlay';
export { useIsTakenOver } from './stage';
