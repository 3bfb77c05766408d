import { providerEndpoints } from '@desk/core/api/providers';
import { serve, type Route } from '../../http/route';
import { handOver, originOf, requirePerson } from '../auth';
import { offeredMethods, signInWithProvider, startProviderSignIn } from './provider-sign-in';
import { removeProvider, saveProvider, saveSignInMethods, signInSettings } from './settings';
import { finishProviderTest, startProviderTest } from './test-provider';

export const providerRoutes: Route[] = serve(providerEndpoints, {
  getSignInOptions: async ({ desk, query }) => ({
    methods: await offeredMethods(desk.read(query.workspace)),
  }),
  startProviderSignIn: ({ desk, body }) => startProviderSignIn(desk, body),
  signInWithProvider: async (call) =>
    handOver(call, await signInWithProvider(call.desk, call.body, originOf(call, call.body.device))),

  getSignInSettings: ({ read }) => signInSettings(read),
  saveSignInMethods({ write, caller, body }) {
    requirePerson(caller);
    return write((it) => saveSignInMethods(it, body));
  },
  saveProvider({ write, caller, body }) {
    requirePerson(caller);
    return write((it) => saveProvider(it, body));
  },
  async removeProvider({ write, caller, params }) {
    requirePerson(caller);
    await write((it) => removeProvider(it, params.method));
    return {};
  },
  startProviderTest({ desk, caller, body }) {
    requirePerson(caller);
    return startProviderTest(desk, caller, body);
  },
  async finishProviderTest({ desk, caller, body }) {
    requirePerson(caller);
    return { method: await finishProviderTest(desk, caller, body) };
  },
  readSamlMetadata: async ({ desk, body }) =>
    (await import('./saml-metadata')).readSamlMetadata(desk.config, body.metadata),
});
