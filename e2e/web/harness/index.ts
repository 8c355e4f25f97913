export { axeViolations } from './axe.ts';
export type { Counterpart } from './counterpart.ts';
export { openStage } from './in-test.ts';
export { notifications } from './notifications.ts';
export { evaluateUntouched, heard } from './speaker.ts';
export { DESKTOP, PHONE, Stage, WEB_BUILD } from './stage.ts';
export { exactly, phrase, withoutMarks } from './text.ts';
export { Visitor } from './visitor.ts';
export { BrowserPushService, controlWorker } from './web-push.ts';
