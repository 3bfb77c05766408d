import { invalidField, isRefusal } from '@desk/core/model/refusal';
import { allowedAddress, networkRefusals, type NetworkRules } from './allowed-address';
import { mayConnect } from './ranges';

/** Checks an address that an administrator typed into `field`. It asks DNS, so it comes before the write. */
export async function checkUrl(
  rules: NetworkRules,
  field: string,
  text: string,
  { mayBeUnknown = false }: { mayBeUnknown?: boolean } = {},
): Promise<URL> {
  const url = URL.parse(text);
  if (!url) throw invalidField(field, 'Address is not a valid URL');
  const address = await allowedAddress(rules, url.hostname).catch((error: Error) => {
    if (!(mayBeUnknown && isRefusal(error, networkRefusals.unknownHost)))
      throw invalidField(field, error.message);
  });
  const isInside = address && !mayConnect([], url.hostname, address);
  if (url.protocol === 'http:' && !isInside)
    throw invalidField(field, 'Address must start with https://, since it is outside your network');
  return url;
}
