/** A phone's back button and escape gesture reach the layer itself. */
export function useEscape(_onEscape: () => void): void {}
