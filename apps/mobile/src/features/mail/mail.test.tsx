import { screen } from '@testing-library/react-native';
import { outgoingMailEndpoints } from '@desk/core/api/outgoing-mail';
import { portalEndpoints } from '@desk/core/api/portal';
import { fill, openApp, startDesk, tap, typeInEditor } from '../../testing/phone';

it('shows the original, who gets a reply, and that the reply waits for outgoing mail', async () => {
  const { desk, ada } = await startDesk();
  const mail = 'From: casey@customer.test\nTo: support@acme.test\nSubject: Printer is jammed\n\nPlease help';
  const { ticketId } = JSON.parse((await desk.command(['mail', 'receive', 'acme', '--json'], mail)).stdout);
  await openApp(ada);
  await tap('New: 1');
  await tap(/Printer is jammed/);
  await tap('Original');
  await screen.findByText('To: support@acme.test');
  await tap('Close');

  await tap('Reply');
  await tap('Add CC');
  await fill('Address to copy', 'kim@customer.test');
  await tap('Add to CC');
  await screen.findByLabelText('Remove kim@customer.test');
  await tap('Close');
  await screen.findByText('CC kim@customer.test');
  await typeInEditor('<p>Open the lid</p>');
  await tap('Send');
  await screen.findByText('Waiting to be mailed');
  await screen.findByText('Outgoing mail is not set up');
  const { cc } = await ada.call(outgoingMailEndpoints.getRecipients, { params: { id: ticketId } });
  expect(cc).toEqual(['kim@customer.test']);

  await ada.call(portalEndpoints.changePortal, { body: { ticketPages: true } });
  await screen.findByText("On the customer's private link");
  expect(screen.queryByText('Waiting to be mailed')).toBeNull();
});
