/** An expected failure. `code` is for programs; `message` is shown to the user. */
export interface Failure {
  code: string;
  message: string;
}

export type Result<Value = void> = { ok: true; value: Value } | { ok: false; failure: Failure };

export function createSuccess<Value>(value: Value): Result<Value> {
  return { ok: true, value };
}

export function createFailure(failure: Failure): Result<never> {
  return { ok: false, failure };
}
