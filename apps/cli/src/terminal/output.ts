import { inertJson, inertLine, wrapLine } from './text.ts';

type Lines = string | readonly string[];

function toText(lines: Lines, stream: NodeJS.WriteStream): string {
  const fit = (line: string): string => (stream.isTTY && stream.columns > 0 ? wrapLine(line, stream.columns) : line);
  return [lines]
    .flat()
    .map((line) => `${fit(inertLine(line))}\n`)
    .join('');
}

/** Progress, warnings and errors: for the person, and never on stdout. */
export function note(lines: Lines): void {
  process.stderr.write(toText(lines, process.stderr));
}

/** The reader of stdout has gone, as after `nudge watch | head -1`. */
export class ReaderGone extends Error {}

/** The only way to stdout, so that no name or text reaches a terminal unescaped. */
export class Output {
  private readonly wantsJson: () => boolean;

  constructor(wantsJson: () => boolean) {
    this.wantsJson = wantsJson;
  }

  get isForPerson(): boolean {
    return !this.wantsJson() && process.stdout.isTTY;
  }

  /** A command's work and exit code are the same whether or not anyone reads this. */
  async print(json: unknown, lines: Lines): Promise<void> {
    await this.show(json, lines).catch((error: unknown) => {
      if (!(error instanceof ReaderGone)) throw error;
    });
  }

  /** For what then counts as delivered: it resolves once it is written, and ends the command if nobody reads. */
  show(json: unknown, lines: Lines): Promise<void> {
    const text = this.wantsJson() ? `${inertJson(json)}\n` : toText(lines, process.stdout);
    return new Promise((resolve, reject) =>
      process.stdout.write(text, (error?: NodeJS.ErrnoException | null) => {
        if (!error) resolve();
        else reject(error.code === 'EPIPE' ? new ReaderGone() : error);
      }),
    );
  }

  /** As `show`, for a list that may be long: only the form that is wanted is made. */
  showList<Item>(
    items: Item[],
    asJson: (item: Item) => unknown,
    asLine: (item: Item) => string,
    whenEmpty: string,
  ): Promise<void> {
    if (items.length === 0) return this.show([], whenEmpty);
    return this.wantsJson() ? this.show(items.map(asJson), []) : this.show(null, items.map(asLine));
  }

  bell(): void {
    const streams = this.wantsJson() ? [process.stderr] : [process.stderr, process.stdout];
    streams.find((stream) => stream.isTTY)?.write('\u0007');
  }
}
