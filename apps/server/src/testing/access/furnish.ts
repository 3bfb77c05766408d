import { rawMailPaths } from '@desk/core/api/mail';
import { addTicket, join, reply } from '../team';
import type { Agent } from '../test-client';
import type { TestDesk } from '../test-desk';
import { exampleUrl } from './example';
import { allRows, rowsNotIn } from './records';
import { idChoices, requestFor, targetsOf, type Side } from './requests';

export interface Furnished extends Side {
  admin: Agent;
}

/** A workspace with a record of every kind. An endpoint that answers 201 needs no mention here. */
export async function furnish(test: TestDesk, workspace: string): Promise<Furnished> {
  const earlier = await allRows(test.desk);
  const ownRows = async (): Promise<Side['rows']> => rowsNotIn(earlier, await allRows(test.desk));
  const admin = await join(test, 'Ada', 'admin', workspace);
  const lead = await join(test, 'Lena', 'lead', workspace);
  const ticket = await addTicket(lead, { subject: `Secret of ${workspace}`, assigneeUid: admin.uid });
  await reply(admin, ticket, `Secret of ${workspace}`);

  const headers = { authorization: `Bearer ${await admin.token()}` };
  // The second is automatic, so it is set aside.
  for (const body of [
    mailTo(workspace),
    `Auto-Submitted: auto-replied\r\n${mailTo(workspace)}`.replace('casey@', 'robot@'),
  ]) {
    await test.http.inject({
      method: 'POST',
      url: rawMailPaths.post,
      headers: { ...headers, 'content-type': 'message/rfc822' },
      body,
    });
  }
  for (const target of targetsOf(test).filter(({ creates, access }) => creates && access !== 'public')) {
    const side = { workspace, rows: await ownRows() };
    for (const ids of idChoices(target, side.rows)) {
      if ((await test.http.inject({ ...requestFor(target, side, ids), headers })).statusCode === 201) break;
    }
  }
  return { workspace, admin, rows: await ownRows() };
}

function mailTo(workspace: string): string {
  return [
    `From: casey@${workspace}.test`,
    `Subject: Secret of ${workspace}`,
    'Content-Type: multipart/mixed; boundary=part',
    '',
    '--part',
    'Content-Type: text/html',
    '',
    `<p>Secret of ${workspace}</p><img src="${exampleUrl}">`,
    '--part',
    'Content-Disposition: attachment; filename=secret.txt',
    '',
    `Secret of ${workspace}`,
    '--part--',
  ].join('\r\n');
}
