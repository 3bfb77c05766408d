import { DOMParser } from '@xmldom/xmldom';
import { parsed } from '@desk/core/model/fields';
import {
  providerAddress,
  providerLimits,
  samlEndpointSchema,
  type SamlEndpoint,
} from '@desk/core/model/provider';
import { invalidField, type Refusal } from '@desk/core/model/refusal';
import { second } from '@desk/core/model/time';
import type { Config } from '../../config/config';
import { guardedFetch } from '../../net';
import { certificatesIn } from './certificates';
import { causeOf } from './protocol';
import { xmlProblem } from './xml-problem';

const redirectBinding = 'urn:oasis:names:tc:SAML:2.0:bindings:HTTP-Redirect';

/** The little of the DOM that is read here. */
interface XmlElement {
  textContent: string | null;
  getAttribute(name: string): string | null;
  getElementsByTagNameNS(namespace: string, name: string): ArrayLike<XmlElement>;
}

/** `given` is the metadata's address, or the XML itself. */
export async function readSamlMetadata(config: Config, given: string): Promise<SamlEndpoint> {
  const xml = given.includes('<') ? given.slice(given.indexOf('<')) : await download(config, given);
  const providers = within(parse(xml), 'EntityDescriptor').flatMap((entity) =>
    within(entity, 'IDPSSODescriptor').map((role) => ({ entityId: entity.getAttribute('entityID'), role })),
  );
  const [provider] = providers;
  if (!provider) throw unusable('describes no identity provider');
  if (providers.length > 1)
    throw unusable(`describes ${providers.length} identity providers. Give that of one`);

  const service = within(provider.role, 'SingleSignOnService').find(
    (it) => it.getAttribute('Binding') === redirectBinding,
  );
  if (!service) throw unusable('has no sign-in URL with the HTTP-Redirect binding');
  const certificates = within(provider.role, 'KeyDescriptor')
    .filter((key) => key.getAttribute('use') !== 'encryption')
    .flatMap((key) => within(key, 'X509Certificate'))
    .flatMap(({ textContent }) => certificatesIn(textContent ?? ''));
  if (certificates.length === 0) throw unusable('has no signing certificate');
  return parsed(samlEndpointSchema, {
    entityId: provider.entityId,
    signInUrl: service.getAttribute('Location'),
    certificates: [...new Set(certificates)].join(''),
  });
}

async function download(config: Config, address: string): Promise<string> {
  if (!providerAddress('Metadata').safeParse(address).success)
    throw unusable('must be XML, or an address that starts with https://');
  try {
    const response = await guardedFetch(config)(address, { signal: AbortSignal.timeout(10 * second) });
    if (!response.ok) throw new Error(`status ${response.status}`);
    const xml = await response.text();
    if (xml.length > providerLimits.metadata)
      throw new Error(`it has over ${providerLimits.metadata} characters`);
    return xml;
  } catch (error) {
    throw unusable(`could not be fetched: ${causeOf(error)}`);
  }
}

function parse(xml: string): XmlElement {
  const problem = xmlProblem(xml);
  if (problem) throw unusable(problem);
  const refuse = (): never => {
    throw unusable('is not well-formed XML');
  };
  const errorHandler = { warning: refuse, error: refuse, fatalError: refuse };
  return new DOMParser({ errorHandler }).parseFromString(xml, 'text/xml') as unknown as XmlElement;
}

function within(element: XmlElement, name: string): XmlElement[] {
  return Array.from(element.getElementsByTagNameNS('*', name));
}

function unusable(why: string): Refusal {
  return invalidField('metadata', `The metadata ${why}`);
}
