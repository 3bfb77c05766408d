import type { Locator, Page } from '@playwright/test';
import { rawMailPaths } from '@desk/core/api/mail';
import { ticketEndpoints } from '@desk/core/api/tickets';
import type { Ticket } from '@desk/core/model/ticket';
import type { DeskProcess, RestAgent } from '../tests/support/desk-process';
import { button } from './fixtures';

/** Customer `number` writes about "Question `number`": a new ticket, or with `again` an answer in its thread. */
export async function mailArrives(
  desk: DeskProcess,
  lead: RestAgent,
  number: number,
  { again = false, text = 'Please help.' } = {},
): Promise<void> {
  const thread = `<question-${number}@customer.test>`;
  const headers = [
    `From: Customer ${number} <customer${number}@customer.test>`,
    `Subject: ${again ? 'Re: ' : ''}Question ${number}`,
    ...(again
      ? [`Message-ID: <${crypto.randomUUID()}@customer.test>`, `In-Reply-To: ${thread}`]
      : [`Message-ID: ${thread}`]),
  ];
  const response = await fetch(desk.url + rawMailPaths.post, {
    method: 'POST',
    headers: { authorization: `Bearer ${lead.accessToken}`, 'content-type': 'message/rfc822' },
    body: [...headers, '', text].join('\r\n'),
  });
  if (!response.ok) throw new Error(await response.text());
}

/** Tickets #1 to #`count`, which have waited in that order. */
export async function fillQueue(desk: DeskProcess, lead: RestAgent, count: number): Promise<void> {
  for (let number = 1; number <= count; number++) await mailArrives(desk, lead, number);
}

export function rowOf(page: Page, number: number): Locator {
  return button(page, new RegExp(`^Question ${number}\\s.*#${number}\\b`));
}

export async function ticketNumbered(agent: RestAgent, number: number): Promise<Ticket> {
  return (await agent.call(ticketEndpoints.listTickets, { query: { q: `#${number}` } })).items[0]!;
}

/** The numbers of the rows from top to bottom. A list reuses its rows, so their order in the page says nothing. */
export function numbersShown(page: Page): Promise<number[]> {
  return button(page, /^Question \d+/).evaluateAll((rows) =>
    rows
      .sort((one, other) => one.getBoundingClientRect().top - other.getBoundingClientRect().top)
      .map((row) => Number(/#(\d+)/.exec(row.textContent)![1])),
  );
}
