import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { CopyField } from '../../ui/copy-field';
import { Text } from '../../ui/text';

export function RecoveryCodes({ codes, onSaved }: { codes: string[]; onSaved: () => void }): ReactNode {
  return (
    <>
      <Text color="muted">
        If you lose your phone, each of these gets you in once. Keep them somewhere else, such as a password
        manager. They are not shown again.
      </Text>
      <CopyField label="Recovery codes" value={codes.join('\n')} />
      <Button label="I have saved them" look="primary" onPress={onSaved} />
    </>
  );
}
