export { DeviceSettings } from './DeviceSettings';
export { startPagerCheck } from './findings';
export { PagerCheckBanner, useHasPagerProblem } from './PagerCheckBanner';
export { PagerCheckScreen } from './PagerCheckScreen';
