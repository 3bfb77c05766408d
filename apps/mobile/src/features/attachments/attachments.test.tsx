import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { toast } from 'burnt';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Image, ScrollView } from 'react-native';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { signOut } from '../../data/session/tokens';
import { openApp, startDesk, tap } from '../../testing/phone';

const png =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==';
const jpeg = Buffer.from('ffd8ffe000104a46494600', 'hex');

const mail = `From: Casey <casey@customer.test>
Subject: Sums are wrong
Content-Type: multipart/mixed; boundary=outer

--outer
Content-Type: multipart/related; boundary=inner

--inner
Content-Type: text/html

<p style="color:#000">Forced black</p><div style="background:#102040;color:#fff">White on dark</div>
<table><tr><td>Item</td><td>A much longer heading</td></tr><tr><td>Tea</td><td>4</td></tr></table>
<img src="cid:logo" alt="Logo"><img src="https://shop.example/banner.png" alt="Banner">
--inner
Content-Type: image/png; name=logo.png
Content-ID: <logo>
Content-Transfer-Encoding: base64

${png}
--inner--
--outer
Content-Type: application/pdf; name=invoice.pdf

%PDF-1.4
--outer--
`;

async function openMail() {
  const { desk, ada } = await startDesk({ customerPages: true });
  const { ticketId } = JSON.parse((await desk.command(['mail', 'receive', 'acme', '--json'], mail)).stdout);
  await openApp(ada);
  await tap('New: 1');
  await tap(/Sums are wrong/);
  const picked = (name, content) => {
    const uri = join(desk.settings.DESK_DATA, name);
    writeFileSync(uri, content);
    return uri;
  };
  return { ada, ticketId, picked };
}

beforeEach(() => jest.spyOn(Image, 'getSize').mockImplementation((_uri, told) => told(400, 300)));

it("shows a customer's mail, opens its PDF, and forgets the files at sign-out", async () => {
  await openMail();
  const message = within(await screen.findByLabelText('Customer by Casey'));
  expect(message.getByText('Forced black')).toHaveStyle({ color: '#161B1A' });
  expect(message.getByText('White on dark')).toHaveStyle({ color: '#ffffff' });

  const table = message.UNSAFE_getByType(ScrollView);
  const widths = table
    .findAll(({ type, props }) => type === 'View' && props.role === 'cell')
    .map(({ props }) => props.style[1].width);
  expect(table.props.horizontal).toBe(true);
  expect(widths.slice(2)).toEqual(widths.slice(0, 2));
  expect(widths[1]).toBeGreaterThan(widths[0]);

  await message.findByRole('button', { name: 'Open Logo' });
  expect(
    message.UNSAFE_getAllByType(Image).map(({ props }) => readFileSync(props.source.uri, 'base64')),
  ).toEqual([png]);
  expect(message.getByRole('button', { name: 'Load images' })).toBeTruthy();
  expect(message.queryByText('logo.png')).toBeNull();

  await tap(/^Open invoice\.pdf/);
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/invoice\.pdf$/),
      expect.objectContaining({ mimeType: 'application/pdf' }),
    ),
  );
  expect(readFileSync(shareAsync.mock.lastCall[0], 'utf8')).toContain('%PDF');
  await tap('Open Logo');
  await tap('Zoom in');
  await tap('Close');
  await tap('Reply');
  await tap("Customer's link");
  await screen.findByText(/\/help\/acme\/tickets\//);

  await act(signOut);
  expect(new Directory(Paths.cache, 'downloads').exists).toBe(false);
});

it('sends a photo as a JPEG and a document, and says when the camera is not allowed', async () => {
  const { ada, ticketId, picked } = await openMail();
  await tap('Reply');

  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await tap('Attach files');
  await tap('Take a photo');
  await waitFor(() =>
    expect(toast).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Allow the camera in Settings to take a photo' }),
    ),
  );

  const heic = {
    uri: picked('IMG_1.HEIC', 'heic'),
    fileName: 'IMG_1.HEIC',
    mimeType: 'image/heic',
    type: 'image',
  };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [heic] });
  const image = { saveAsync: async () => ({ uri: picked('new.jpg', jpeg) }), release() {} };
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image });
  await tap('Attach files');
  await tap('Photo library');
  await screen.findByRole('button', { name: 'Remove IMG_1.jpg' });

  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: picked('copy', 'a,b'), name: 'sums.csv', mimeType: 'text/csv' }],
  });
  await tap('Attach files');
  await tap('Files');
  await screen.findByRole('button', { name: 'Remove sums.csv' });
  await tap('Send');

  await waitFor(async () => {
    const { items } = await ada.call(ticketEndpoints.getTimeline, { params: { id: ticketId }, query: {} });
    expect(items.find(({ kind }) => kind === 'agent_reply')?.attachments).toMatchObject([
      { name: 'IMG_1.jpg', contentType: 'image/jpeg', size: jpeg.length },
      { name: 'sums.csv', contentType: 'text/csv', size: 3 },
    ]);
  });
});
