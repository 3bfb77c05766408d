import type { ReactNode } from 'react';
import { open } from '../../navigation/navigate';
import { Button } from '../../ui/button';
import { forgotPlace } from './places';

export function ForgotLink(): ReactNode {
  return <Button look="quiet" label="Forgot password?" onPress={() => open(forgotPlace)} />;
}
