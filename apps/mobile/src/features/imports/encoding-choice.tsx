import { useState, type ReactNode } from 'react';
import { encodingNames, encodings, type Encoding } from '@desk/core/model/import';
import { Button } from '../../ui/button';
import { ChoiceSheet } from '../../ui/choice';
import { Notice } from '../../ui/notice';
import type { Refused } from './use-uploads';

interface Props {
  refused: Refused;
  disabled: boolean;
  onChoose: (encoding: Encoding) => void;
}

/** For a file that does not say how its letters are encoded. */
export function EncodingChoice({ refused: { file, readings }, disabled, onChoose }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Notice tone="warning" message={`${file.name} is not UTF-8. Choose the encoding that spells it right.`}>
        <Button label="Choose encoding" look="quiet" disabled={disabled} onPress={() => setOpen(true)} />
      </Notice>
      {open && (
        <ChoiceSheet<Encoding | undefined>
          label={`Encoding of ${file.name}`}
          choices={encodings.map((value) => ({
            value,
            label: encodingNames[value],
            detail: readings?.[value],
          }))}
          value={undefined}
          onChange={(encoding) => encoding && onChoose(encoding)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
