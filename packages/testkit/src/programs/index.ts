export { findChromium } from './chromium.ts';
export { ensureProgram, type Program, type ProgramRequest } from './ensure-program.ts';
export { reservePort } from './reserve-port.ts';
