/** Something that the host has to put right. Its message is a plain sentence, to be printed without a stack. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}
