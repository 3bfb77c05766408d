import { expect, type Locator, type Page } from '@playwright/test';
import MailComposer from 'nodemailer/lib/mail-composer';
import type { SendMailOptions } from 'nodemailer';
import { workspace, type DeskProcess } from '../tests/support/desk-process';

export const pdf = '%PDF-1.4\n%%EOF\n';

/** Hands a mail to the desk as an operator's script would, and returns its ticket's id. */
export async function receive(desk: DeskProcess, mail: SendMailOptions | Buffer): Promise<string> {
  const usual = {
    from: 'Casey Customer <casey@customer.test>',
    to: 'support@acme.test',
    subject: 'A question',
  };
  const raw = Buffer.isBuffer(mail) ? mail : await new MailComposer({ ...usual, ...mail }).compile().build();
  const { stdout, stderr } = await desk.command(['mail', 'receive', workspace, '--json'], raw);
  expect(stdout, stderr).toContain('"created"');
  return JSON.parse(stdout).ticketId;
}

export async function picture(page: Page, width: number, height: number): Promise<Buffer> {
  const address = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      Object.assign(canvas.getContext('2d')!, { fillStyle: 'steelblue' }).fillRect(
        0,
        0,
        size.width,
        size.height,
      );
      return canvas.toDataURL();
    },
    { width, height },
  );
  return Buffer.from(address.split(',')[1]!, 'base64');
}

/** The width of the picture that was loaded, which is 0 for one that was not. */
export function widthOf(image: Locator): Promise<number> {
  return image.evaluate((element: HTMLImageElement) => element.naturalWidth);
}

export async function attach(page: Page, files: Record<string, Buffer>): Promise<void> {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Attach files' }).click();
  const chosen = Object.entries(files).map(([name, buffer]) => ({
    name,
    buffer,
    mimeType: name.endsWith('.png') ? 'image/png' : 'application/octet-stream',
  }));
  await (await choosing).setFiles(chosen);
  for (const { name } of chosen)
    await expect(page.getByRole('button', { name: `Remove ${name}` })).toBeAttached();
}
