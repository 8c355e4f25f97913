export { DeviceSettings } from './DeviceSettings';
export { startPagerCheck } from './findings';
export { PagerCheckBanner } from './PagerCheckBanner';
export { PagerCheckScreen } from './PagerCheckScreen';
