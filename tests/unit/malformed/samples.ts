import { rootCertificates } from 'node:tls';
import { multipartMail, rawMail, reportOn } from '../../../apps/server/src/testing/raw-mail';

export const textPieces = [
  '\n',
  '\r',
  '> ',
  '>',
  '-- \n',
  '-----Original Message-----\n',
  'On 6 Jan 2027, Sam <sam@acme.test> wrote:\n',
  'On ',
  'From: ',
  'Sent: Monday\n',
  '_',
  '-',
  ' ',
  '\u00a0',
  'http://a.test/',
  'a@',
  '<',
  '1 ',
];

export const htmlPieces = [
  ...[
    '<p>',
    '</p>',
    '<br>',
    '<div>',
    '</div>',
    '<blockquote type="cite">',
    '</blockquote>',
    '<div class="gmail_quote">',
    '<hr>',
    '<pre>',
    '<ul><li>',
    '<b>',
  ],
  ...[
    '<table>',
    '<tr>',
    '<td colspan="99999999" rowspan="-1">',
    '<th>',
    '</table>',
    '<img src="cid:%zz">',
    '<img src="https://[" width="1e99">',
    '<a href="https://[">',
  ],
  ...[
    '<font color="#" size="x">',
    '<span style="color:rgb(1e999,,);background:url(">',
    '<style>',
    '<!--',
    '<![CDATA[',
    '<svg><title>',
    '<constructor __proto__="a">',
    '&#0;',
    '&#xd800;',
    '&nbsp;',
    '<',
    '"',
    'Hello',
  ],
];

export const mailPieces = [
  '\r\n',
  '\r\n\r\n',
  '--cut\r\n',
  '--cut--',
  '=?utf-8?B?',
  '=?x?Q?=00=ED=A0=80?=',
  '?=',
  '=00',
  '; charset=utf-16',
  "; filename*0*=x''%zz",
  'Content-Type: message/rfc822\r\n\r\n',
  ...textPieces,
  ...htmlPieces,
];

const quoted = 'Thanks\n\nOn 6 Jan 2027, Sam <sam@acme.test> wrote:\n> Try again\n> Sam';
export const html =
  '<div style="color:#111;background:#eee">Thanks<table><tr><th>A</th><td colspan="2"><img src="cid:logo" width="9"></td></tr></table></div><blockquote type="cite"><a href="https://a.test">Try again</a></blockquote>';

export const mails = [
  rawMail(
    {
      'Message-ID': '<1@a.test>',
      'In-Reply-To': '<0@a.test>',
      Cc: 'Team: "A, B" <a@b.test>;',
      Subject: '=?utf-8?B?UmU6IMOp?=',
    },
    quoted,
  ),
  multipartMail({ 'Message-ID': '<2@a.test>', 'Reply-To': 'b@a.test' }, 'related', [
    `Content-Type: text/html; charset=windows-1252\nContent-Transfer-Encoding: quoted-printable\n\n${html.replaceAll('=', '=3D')}`,
    'Content-Type: image/gif; name="=?utf-8?Q?l=C3=B6go.gif?="\nContent-ID: <logo>\nContent-Transfer-Encoding: base64\n\nR0lGODlhAQABAAAAACw=',
  ]),
  ...(['failed', 'delayed'] as const).map((action) =>
    reportOn('Message-ID: <3@acme.test>\n\nHello', 'casey@customer.test', action)
      .toString()
      .replace(/<[\w-]{36}@/, '<4@'),
  ),
  rawMail(
    { 'Message-ID': '<5@a.test>', From: 'MAILER-DAEMON@a.test', 'X-Failed-Recipients': 'a@b.test' },
    '550 No such user <a@b.test>\n\nMessage-ID: <3@acme.test>',
  ),
];

/** Any certificate will do, since nothing is signed with it. */
export const certificate = rootCertificates[0] ?? '';

export const xmlPieces = [
  '<a>',
  '</a>',
  '<!DOCTYPE a [<!ENTITY b "&b;&b;">]>',
  '&b;',
  '&#0;',
  '<![CDATA[',
  '<?a ',
  ' xmlns:a=""',
  ' a:b="c"',
  '<!--',
  '"',
];

/** Each fits into a request, and would keep a DOM parser or XPath busy for many minutes. */
export const crowdedXml = [
  ...['<a>', '<?a ', '<!--', '<![CDATA[', '<'].map((piece) => `<r>${piece.repeat(450_000 / piece.length)}`),
  `<Response ID="a">${'<a/>'.repeat(110_000)}</Response>`,
  '<a xmlns:b="c">'.repeat(24_000) + '</a>'.repeat(24_000),
];

export const samlMetadata = `<?xml version="1.0"?>
<md:EntityDescriptor xmlns:md="urn:oasis:names:tc:SAML:2.0:metadata" entityID="https://idp.test"><md:IDPSSODescriptor>
<md:KeyDescriptor use="signing"><X509Certificate>${certificate.replace(/-----.*-----/g, '')}</X509Certificate></md:KeyDescriptor>
<md:SingleSignOnService Binding="urn:oasis:names:tc:SAML:2.0:bindings:HTTP-Redirect" Location="https://idp.test/in"/>
</md:IDPSSODescriptor></md:EntityDescriptor>`;

export const samlResponse = `<p:Response xmlns:p="urn:oasis:names:tc:SAML:2.0:protocol" ID="_1" InResponseTo="_0">
<p:Status><p:StatusCode Value="urn:oasis:names:tc:SAML:2.0:status:Success"/></p:Status>
<Assertion xmlns="urn:oasis:names:tc:SAML:2.0:assertion" ID="_2"><Issuer>https://idp.test</Issuer>
<Signature xmlns="http://www.w3.org/2000/09/xmldsig#"><SignedInfo><Reference URI="#_2"/></SignedInfo></Signature>
<Subject><NameID>ada@acme.test</NameID></Subject></Assertion></p:Response>`;
