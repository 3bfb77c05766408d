import { Refusal } from '@desk/core/model/refusal';

/** A refused sign-in is counted and logged, so its write returns the refusal and commits. This then throws it. */
export async function unlessRefused<Result>(outcome: Promise<Result | Refusal>): Promise<Result> {
  const result = await outcome;
  if (result instanceof Refusal) throw result;
  return result;
}
