// The app wraps every name in invisible direction marks, and its pseudo-locale every word.
const MARK = '[\\u200F\\u202C\\u202E\\u2066-\\u2069]';

function patternOf(text: string): string {
  return [...text].map((letter) => letter.replace(/[\\^$.*+?()[\]{}|/]/, '\\$&').replace("'", "['’]")).join(`${MARK}*`);
}

/** Matches anything that holds these words, as people read them. */
export function phrase(text: string): RegExp {
  return new RegExp(patternOf(text));
}

/** Matches these words and nothing more. */
export function exactly(text: string): RegExp {
  return new RegExp(`^${MARK}*${patternOf(text)}${MARK}*$`);
}

export function withoutMarks(text: string): string {
  return text.replace(new RegExp(MARK, 'g'), '');
}
