// Takes the README's pictures from a desk with sample data.
import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import { startSmtpSink } from '../apps/server/src/testing/smtp-sink';
import { chromiumOptions } from '../tests/support/chromium';
import { DeskProcess } from '../tests/support/desk-process';
import { button, goTo, signIn } from './fixtures';

const sink = await startSmtpSink();
const desk = await new DeskProcess(sink.environment).start();
const browser = await chromium.launch(chromiumOptions);

try {
  const ada = await desk.setUp({ sampleData: true, workspaceName: 'Acme Tills', displayName: 'Ada Lovell' });
  async function open(options: BrowserContextOptions): Promise<Page> {
    const page = await browser.newPage({ locale: 'en-GB', ...options });
    await signIn(page, desk.url, ada);
    return page;
  }

  const desktop = await open({ viewport: { width: 1440, height: 860 } });
  await openTicket(desktop);
  await take(desktop, 'desktop');

  const phone = await open({ viewport: { width: 390, height: 800 }, deviceScaleFactor: 1.5, isMobile: true });
  await take(phone, 'overview');
  await goTo(phone, 'Tickets');
  await take(phone, 'tickets');
  await phone.emulateMedia({ colorScheme: 'dark' });
  await openTicket(phone);
  await button(phone, 'Note').click();
  await phone.getByRole('textbox', { name: 'Internal note' }).fill('Posting a new power brick today.');
  await take(phone, 'note');
} finally {
  await browser.close();
  await desk.remove();
  await sink.close();
}

async function openTicket(page: Page): Promise<void> {
  await goTo(page, 'Tickets');
  await button(page, /^Receipt printer/).click();
}

async function take(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(2000);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}
