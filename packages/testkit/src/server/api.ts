import { type CallInput, type CallName, type CallOutput, callPath, calls, PagerError } from '@nudge/protocol';

export type Caller = <Name extends CallName>(name: Name, input: CallInput<Name>) => Promise<CallOutput<Name>>;

/** Checks a reply against the protocol, and returns it untouched, so a field that should not be there shows. */
export function checkedOutput<Name extends CallName>(name: Name, output: unknown): CallOutput<Name> {
  calls[name].output.parse(output);
  return output as CallOutput<Name>;
}

/** Makes calls over HTTP. A refusal rejects with its PagerError. */
export function httpCaller(url: string, token?: string, headers: Record<string, string> = {}): Caller {
  return async (name, input) => {
    const response = await fetch(url + callPath(name), {
      method: 'POST',
      // A kept connection would be found dead after a restart.
      headers: {
        'content-type': 'application/json',
        connection: 'close',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: JSON.stringify(input),
    });
    const body: unknown = await response.json();
    if (!response.ok) throw PagerError.from((body as { error: PagerError['body'] }).error);
    return checkedOutput(name, body);
  };
}

/** `ok`, or the code that the call was refused with. */
export function codeOf(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => 'ok',
    (error) => (error instanceof PagerError ? error.code : Promise.reject(error)),
  );
}
