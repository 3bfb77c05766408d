import { z } from 'zod';
import {
  providerSchema,
  type Provider,
  type ProviderState,
  type SamlProvider,
} from '@desk/core/model/provider';

/** The fields of every kind of provider, as a form holds them. */
export interface ProviderValues {
  kind: Provider['kind'];
  clientId: string;
  clientSecret: string;
  issuer: string | undefined;
  domains: string;
  tenants: string;
  entityId: string;
  signInUrl: string;
  certificates: string;
  signed: SamlProvider['signed'];
  emailAttribute: string;
}

const blank = {
  clientId: '',
  clientSecret: '',
  entityId: '',
  signInUrl: '',
  certificates: '',
  emailAttribute: '',
};

export function valuesOf({ method, live, draft }: ProviderState): ProviderValues {
  const saved = draft ?? live;
  return {
    ...blank,
    kind: method === 'sso' ? 'oidc' : method,
    issuer: undefined,
    signed: 'both',
    ...saved,
    clientSecret: '',
    domains: saved?.kind === 'google' ? saved.domains.join(', ') : '',
    tenants: saved?.kind === 'microsoft' ? saved.tenants.join(', ') : '',
  };
}

export const providerFormSchema: z.ZodType<Provider> = z
  .custom<ProviderValues>()
  .transform((values, context) => {
    const list = (text: string): string[] => text.split(/[\s,;]+/).filter(Boolean);
    const result = providerSchema.safeParse({
      ...values,
      domains: list(values.domains),
      tenants: list(values.tenants),
    });
    // A list is one field here, so the fault of an entry is shown at that field.
    for (const { path, message } of result.error?.issues ?? [])
      context.addIssue({ code: 'custom', path: path.slice(0, 1), message });
    return result.data ?? z.NEVER;
  });
