import { X509Certificate } from 'node:crypto';
import { invalidField } from '@desk/core/model/refusal';

/** As PEM. It takes one or several, with or without the BEGIN lines and however the lines were broken. */
export function certificatesIn(text: string): string[] {
  const blocks = Array.from(
    text.matchAll(/-----BEGIN CERTIFICATE-----([^-]*)-----END/g),
    ([, body = '']) => body,
  );
  try {
    return (blocks.length > 0 ? blocks : [text]).map((body) =>
      new X509Certificate(Buffer.from(body, 'base64')).toString(),
    );
  } catch {
    throw invalidField(
      'certificates',
      "Certificate must be the provider's X.509 signing certificate, in PEM or base64",
    );
  }
}
