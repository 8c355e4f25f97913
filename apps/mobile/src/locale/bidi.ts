const DIRECTION_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;
const ISOLATE_OPENERS = '\u2066\u2067\u2068';
const ISOLATE_END = '\u2069';

/** Wraps text so that its direction cannot reorder the sentence around it, even with unbalanced controls inside. */
export function isolate(text: string): string {
  let open = 0;
  const balanced = text.replace(DIRECTION_CONTROLS, (control) => {
    if (ISOLATE_OPENERS.includes(control)) open += 1;
    if (control !== ISOLATE_END) return control;
    if (open === 0) return '';
    open -= 1;
    return control;
  });
  return `\u2068${balanced}${ISOLATE_END.repeat(open + 1)}`;
}
