import type { ReactNode } from 'react';
import { Button } from './button';
import { Notice } from './notice';
import type { Form } from './use-form';

interface Props {
  form: Pick<Form<object>, 'problem' | 'busy' | 'submit'>;
  label: string;
  disabled?: boolean;
}

/** The end of a form: what went wrong that no field shows, and its main button. */
export function Submit({ form, label, disabled }: Props): ReactNode {
  return (
    <>
      <Notice tone="error" message={form.problem} />
      <Button {...{ label, disabled }} look="primary" busy={form.busy} onPress={form.submit} />
    </>
  );
}
