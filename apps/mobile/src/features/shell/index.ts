export { NotFoundScreen, NothingOpen } from './placeholders';
export { Root } from './Root';
