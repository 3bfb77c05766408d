import { toast } from './toast';
import { writeClipboard } from './write-clipboard';

export async function copyText(text: string): Promise<void> {
  if (await writeClipboard(text)) toast('Copied');
  else toast('Could not copy. Select the text and copy it by hand', 'error');
}
