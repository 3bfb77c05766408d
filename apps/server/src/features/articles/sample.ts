import type { NewArticle } from '@desk/core/model/article';
import type { Sample } from '../../desk/feature';
import { createArticle, deleteArticle } from './change-article';

const forCustomers = { status: 'published', public: true } as const;

// The shop of the sample tickets sells tills and card readers.
const stories: NewArticle[] = [
  {
    title: 'Holiday opening hours',
    category: 'Company',
    bodyHtml: '<p>Support is open from 9 to 13 on public holidays. The on-call number is still to come.</p>',
  },
  {
    title: 'Refund a subscription payment',
    category: 'Billing',
    status: 'published',
    bodyHtml: `<p>Any agent may refund a payment that was charged twice. Anything else needs a team lead.</p>
<ol><li>Find the payment in the billing console.</li><li>Choose <strong>Refund</strong> and give the ticket number as the reason.</li><li>Tell the customer to allow three working days.</li></ol>`,
  },
  {
    title: 'Turn on tips',
    category: 'Payments',
    ...forCustomers,
    bodyHtml: `<p>The card reader can ask for a tip before the customer pays.</p>
<ol><li>Open <strong>Settings</strong>, then <strong>Payments</strong>.</li><li>Turn on <strong>Tips</strong>.</li><li>Pick up to three amounts or percentages.</li></ol>`,
  },
  {
    title: 'Add a second till',
    category: 'Tills',
    ...forCustomers,
    bodyHtml: `<p>A second till shares stock, prices and staff with the first. It needs a tablet, a stand and its own card reader.</p>
<ol><li>On the first till, open <strong>Settings</strong>, then <strong>Devices</strong>, and choose <strong>Add a till</strong>.</li><li>Enter the six-digit code on the new tablet.</li></ol>`,
  },
  {
    title: 'Receipt printer stops or blinks orange',
    category: 'Hardware',
    ...forCustomers,
    bodyHtml: `<p>An orange blink means that the printer is short of power.</p>
<h2>What to try</h2><ul><li>Plug the printer into a wall socket, not into the till.</li><li>Check that the label on the power brick says <code>24V 2.5A</code>.</li><li>Close the lid until it clicks on both sides.</li></ul>`,
  },
  {
    title: 'Card reader will not connect',
    category: 'Hardware',
    ...forCustomers,
    bodyHtml: `<p>A reader that says “Searching” has lost the Wi-Fi network.</p>
<ol><li>Hold the power key for ten seconds, until the reader restarts.</li><li>Open <strong>Settings</strong>, then <strong>Network</strong>, and choose your network again.</li><li>If it still searches, turn on <strong>Offline payments</strong> to take cards meanwhile.</li></ol>`,
  },
];

export const sampleArticles: Sample = {
  async add(write) {
    for (const story of stories) await createArticle(write, { ...story, sample: true });
  },
  async remove(write) {
    const rows = await write.db
      .selectFrom('articles')
      .select('id')
      .where('workspaceId', '=', write.workspaceId)
      .where((eb) => eb('sample', '=', eb.lit(1)))
      .execute();
    for (const { id } of rows) await deleteArticle(write, id);
  },
};
