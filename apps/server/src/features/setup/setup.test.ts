import { expect, it } from 'vitest';
import { contactEndpoints } from '@desk/core/api/contacts';
import { setupEndpoints } from '@desk/core/api/setup';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { addTicket } from '../../testing/team';
import { callerWith, password, signIn } from '../../testing/test-client';
import { emptyDesk } from '../../testing/test-desk';
import { setupLink } from '.';

async function newDesk() {
  const desk = await emptyDesk();
  const token = new URL(await setupLink(desk.desk)).searchParams.get('token');
  const form = {
    token,
    workspace: 'acme',
    workspaceName: 'Acme',
    displayName: 'Ada',
    email: 'ada@acme.test',
    password,
  };
  const setUp = (fields) =>
    callerWith(desk)(setupEndpoints.setUp, {
      body: { ...form, timeZone: 'UTC', sampleData: false, ...fields },
    });
  return { desk, setUp, signInAsAda: () => signIn(desk, { workspaceId: 'acme', email: form.email }, 'web') };
}

it('works only with the link, and only once', async () => {
  const { desk, setUp } = await newDesk();
  await expect(setUp({ token: 'guess' })).rejects.toMatchObject({ status: 403 });
  const race = await Promise.allSettled([setUp({}), setUp({ workspace: 'second' })]);
  expect(race.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  await expect(setUp({ workspace: 'third' })).rejects.toMatchObject({ status: 403 });
  expect(await setupLink(desk.desk)).toBeUndefined();
});

it('starts empty when asked to', async () => {
  const { setUp, signInAsAda } = await newDesk();
  await setUp({});
  const ada = await signInAsAda();
  expect([ada.role, (await ada.call(ticketEndpoints.listTickets, { query: {} })).items]).toEqual([
    'admin',
    [],
  ]);
});

it('removes sample data in one step and keeps what is real', async () => {
  const { setUp, signInAsAda } = await newDesk();
  await setUp({ sampleData: true });
  const ada = await signInAsAda();
  const list = async (q) => (await ada.call(ticketEndpoints.listTickets, { query: { q } })).items;
  const samples = await list();
  expect(new Set(samples.map(({ status, sample }) => `${status} ${sample}`))).toEqual(
    new Set(['new true', 'open true', 'pending true', 'resolved true']),
  );
  const real = await addTicket(ada);
  await ada.call(setupEndpoints.removeSampleData, {});
  expect([await list(), await list('printer')].map((items) => items.map(({ id }) => id))).toEqual([
    [real.id],
    [real.id],
  ]);
  expect((await ada.call(contactEndpoints.listContacts, { query: {} })).items).toHaveLength(1);
  expect(await ada.call(setupEndpoints.getSampleState, {})).toEqual({ present: false });
  expect((await addTicket(ada)).number).toBe(samples.length + 2);
});
