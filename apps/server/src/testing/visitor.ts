import { portalEndpoints } from '@desk/core/api/portal';
import { everyPage } from '@desk/core/model/portal';
import type { Ticket } from '@desk/core/model/ticket';
import { plainText } from '@desk/core/rules/rich-text';
import type { Environment } from '../config/config';
import { teamDesk, type Team } from './team';
import type { TestDesk } from './test-desk';

export interface Seen {
  status: number;
  /** Where the visitor ended up, after redirects. */
  path: string;
  html: string;
  text: string;
}

export type FormValues = Record<string, string | File | (string | File)[]>;

export async function deskWithPages(settings: Environment = {}): Promise<Team> {
  const team = await teamDesk(settings);
  await team.admin.call(portalEndpoints.changePortal, { body: everyPage(true) });
  return team;
}

/** Opens a customer's page, or posts a form to it, as a browser without scripts does. */
export async function visit(
  test: TestDesk,
  link: string,
  values?: FormValues,
  remoteAddress?: string,
): Promise<Seen> {
  const { pathname, search } = new URL(link, 'http://desk.test');
  const form = new FormData();
  for (const [name, list] of Object.entries(values ?? {}))
    for (const value of [list].flat()) form.append(name, value);
  const encoded = new Response(form);
  const posting = values && {
    method: 'POST' as const,
    headers: { 'content-type': encoded.headers.get('content-type') ?? '' },
    body: Buffer.from(await encoded.arrayBuffer()),
  };
  const { statusCode, headers, body } = await test.http.inject({
    url: pathname + search,
    remoteAddress,
    ...posting,
  });
  if (headers.location) return visit(test, headers.location);
  const text = plainText(body.replace(/<style>.*<\/style>/, '')).replace(/\s+/g, ' ');
  return { status: statusCode, path: pathname, html: body, text };
}

/** The values of an attribute, such as every `href`, that hold `part`. */
export function attributesIn({ html }: Seen, name: string, part: string = ''): string[] {
  const values = Array.from(
    html.matchAll(new RegExp(`\\s${name}="([^"]*)"`, 'g')),
    ([, value = '']) => value,
  );
  return values.filter((value) => value.includes(part)).map((value) => value.replaceAll('&amp;', '&'));
}

export async function linkTo({ agent }: Team, { id }: Pick<Ticket, 'id'>): Promise<string> {
  const { link } = await agent.call(portalEndpoints.getCustomerSide, { params: { id } });
  if (!link) throw new Error('Private links are off');
  return link;
}
