import { unknownType } from '@desk/core/model/attachment';
import type { ChosenFile, FileSource } from './contract';

/** A phone's browser offers its camera and library in the one dialog. */
export const fileSources: FileSource[] = ['files'];

export function pickFiles(): Promise<ChosenFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
    hidden: true,
  });
  // Safari tells nothing to an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(chosenIn(input.files));
    };
    input.click();
  });
}

export function chosenIn(files: FileList | null | undefined): ChosenFile[] {
  return Array.from(files ?? [], (file) => ({
    name: file.name,
    size: file.size,
    contentType: file.type || unknownType,
    content: file,
  }));
}
