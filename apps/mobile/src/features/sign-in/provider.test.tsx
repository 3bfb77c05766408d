import { createServer } from 'node:http';
import { once } from 'node:events';
import { createHash } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { render, screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { providerEndpoints } from '@desk/core/api/providers';
import { App } from '../../shell/app';
import { fill, tap } from '../../testing/phone';

jest.mock('expo-crypto', () => {
  const { createHash: hash, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID: () => randomUUID(),
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    digestStringAsync: async (algorithm, data, { encoding }) => hash(algorithm).update(data).digest(encoding),
  };
});

// The phone's half, against the contract. The server's tests take the same trip to a real provider.
it('sends the system browser to the provider, and proves the code with the verifier', async () => {
  const bodies = {};
  const answers = {
    '/auth/options': [200, { methods: ['google'] }],
    '/auth/provider/start': [200, { url: 'https://idp.test/authorize' }],
    '/auth/provider': [403, { code: 'no_access', message: 'No access to this workspace' }],
  };
  const server = createServer(async (request, response) => {
    const [path] = request.url.split('?');
    bodies[path] = JSON.parse((await text(request)) || 'null');
    response.writeHead(answers[path][0]).end(JSON.stringify(answers[path][1]));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  openAuthSessionAsync.mockResolvedValue({
    type: 'success',
    url: 'org.ticketdesk.app://sign-in/provider?code=one-time_1#',
  });

  render(<App />);
  await fill('Server address', `http://127.0.0.1:${server.address().port}`);
  await fill('Workspace', 'acme');
  await tap('Continue with Google');
  await screen.findByText('No access to this workspace');
  server.close().closeAllConnections();

  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://idp.test/authorize',
    'org.ticketdesk.app://sign-in/provider',
  );
  const { signInWithProvider, startProviderSignIn } = providerEndpoints;
  const { code, codeVerifier } = signInWithProvider.body.parse(bodies['/auth/provider']);
  expect(code).toBe('one-time_1');
  expect(startProviderSignIn.body.parse(bodies['/auth/provider/start'])).toEqual({
    workspace: 'acme',
    method: 'google',
    client: 'phone',
    codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url'),
  });
});
