import type { LocalFile } from '@desk/core/model/attachment';
import { useUnsent } from '../unsent';
import { draftKey } from './draft';
import type { FormDraft } from './format';

type Given<Values> = Pick<FormDraft, 'label' | 'title' | 'place' | 'params'> & {
  values: Values;
  files?: LocalFile[];
};

export interface KeptForm<Values> {
  /** False for the moment that it takes to read the device. */
  ready: boolean;
  /** As an earlier release may have stored them, so lay them over the form's blank values. */
  values: Partial<Values> | undefined;
  files: LocalFile[];
  save(this: void, draft: Given<Values>): void;
  drop(this: void): void;
}

const noFiles: LocalFile[] = [];

/** Keeps what is typed into a form on the device, and lists it under Drafts. */
export function useFormDraft<Values extends object>(id: string): KeptForm<Values> {
  const key = draftKey('form', id);
  const store = useUnsent(({ sending }) => sending?.store);
  const draft = useUnsent(({ drafts }) => drafts[key] as FormDraft | undefined);
  return {
    ready: store !== undefined,
    values: draft?.values as Partial<Values> | undefined,
    files: draft?.files ?? noFiles,
    save: ({ values, files = noFiles, ...rest }) =>
      store?.saveDraft({
        ...rest,
        kind: 'form',
        id,
        values: { ...values } as FormDraft['values'],
        files,
        updatedAt: new Date().toISOString(),
      }),
    drop: () => store?.dropDraft(key),
  };
}
