import { produce } from 'immer';
import { useRef, useState } from 'react';
import type { z } from 'zod';
import { parsed } from '@desk/core/model/fields';
import { isRefusal, refusals } from '@desk/core/model/refusal';

interface Options<Values, Valid> {
  /** The contract's own schema, so that the form and the server refuse the same things in the same words. */
  schema: z.ZodType<Valid>;
  /** What an untouched field shows. It may change, as after a reload; what was typed stays on top of it. */
  initial: Values;
  /** The version of the record behind `initial`, when one is edited. */
  version?: number;
  /** `version` is the one on which typing began, so a reload in the background cannot hide a conflict. */
  onSubmit: (valid: Valid, edit: { typed: Partial<Values>; version: number }) => Promise<unknown>;
  /** Hears of each edit, for keeping a draft. */
  onEdit?: (values: Values) => void;
}

export interface Form<Values, Valid = unknown> {
  values: Values;
  /** Whether something was typed that is not saved. */
  dirty: boolean;
  busy: boolean;
  /** What went wrong, unless a field shows it. */
  problem: string | undefined;
  error: unknown;
  field<Name extends keyof Values & string>(this: void, name: Name): FieldState<Values[Name]>;
  submit(this: void): void;
  /** Submits with these values in place of what the fields show: for a one-tap choice. */
  submitWith(this: void, chosen: Partial<Values>): void;
  /** Validates and reports as `submit` does, but runs `work` and keeps what was typed: for a Test button. */
  tryOut(this: void, work: (valid: Valid) => Promise<unknown>): void;
}

export interface FieldState<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

export function useForm<Values extends object, Valid>({
  schema,
  initial,
  version = 0,
  onSubmit,
  onEdit,
}: Options<Values, Valid>): Form<Values, Valid> {
  const [typed, setTyped] = useState<Partial<Values>>({});
  const [failure, setFailure] = useState<{
    error?: unknown;
    fields: Record<string, string>;
    problem?: string;
  }>({ fields: {} });
  const [busy, setBusy] = useState(false);
  // State changes only at the next render, which neither a double tap nor Enter after the last key waits for.
  const typedNow = useRef(typed);
  const submitting = useRef(false);
  const begunOn = useRef<number>(undefined);
  const values = { ...initial, ...typed };

  function keep(next: Partial<Values>): void {
    typedNow.current = next;
    setTyped(next);
  }

  async function save(valid: Valid): Promise<void> {
    const saved = typedNow.current;
    await onSubmit(valid, { typed: saved, version: begunOn.current ?? version });
    begunOn.current = undefined;
    if (typedNow.current === saved) keep({});
  }

  async function attempt(work: (valid: Valid) => Promise<unknown>, chosen?: Partial<Values>): Promise<void> {
    if (submitting.current) return;
    submitting.current = true;
    setBusy(true);
    setFailure({ fields: {} });
    try {
      await work(parsed(schema, { ...initial, ...typedNow.current, ...chosen }));
    } catch (error) {
      // Having been told of the conflict, the user may save again over the reloaded record.
      if (isRefusal(error, refusals.changed)) begunOn.current = undefined;
      const fields = (isRefusal(error) && error.body.fields) || {};
      const atField = Object.keys(fields).some((name) => name in values);
      setFailure({
        error,
        fields,
        problem: atField ? undefined : error instanceof Error ? error.message : String(error),
      });
    } finally {
      submitting.current = false;
      setBusy(false);
    }
  }

  return {
    values,
    busy,
    dirty: Object.entries(typed).some(([name, value]) => value !== initial[name as keyof Values]),
    problem: failure.problem,
    error: failure.error,
    field: (name) => ({
      value: values[name],
      error: failure.fields[name],
      onChange(value) {
        begunOn.current ??= version;
        keep({ ...typedNow.current, [name]: value });
        setFailure(produce((draft) => void delete draft.fields[name]));
        onEdit?.({ ...initial, ...typedNow.current });
      },
    }),
    submit: () => void attempt(save),
    submitWith: (chosen) => void attempt(save, chosen),
    tryOut: (work) => void attempt(work),
  };
}

/** The valid values of just the fields that were typed in, so that an edit overwrites nothing else. */
export function editedPart<Valid extends object>(valid: Valid, typed: object): Partial<Valid> {
  return Object.fromEntries(Object.entries(valid).filter(([name]) => name in typed)) as Partial<Valid>;
}
