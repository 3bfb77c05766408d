import { confirm } from '../../../ui/confirm';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard this?',
    message: 'It will not be sent, and its text and files will be gone.',
    yes: 'Discard',
    danger: true,
  });
}
