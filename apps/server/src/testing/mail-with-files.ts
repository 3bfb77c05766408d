import { png } from './files';
import { multipartMail, type MailHeaders } from './raw-mail';

/** A mail with a picture in its text and a file. Every part has `word` in it. */
export function mailWithFiles(word: string, headers: MailHeaders): Buffer {
  const picture = Buffer.concat([png, Buffer.from(word)]).toString('base64');
  return multipartMail({ Subject: `About ${word}`, ...headers }, 'related', [
    `Content-Type: text/html\n\n<p>It's <b>${word}</b> &amp; more</p><img src="cid:shot">`,
    `Content-Type: image/png\nContent-ID: <shot>\nContent-Transfer-Encoding: base64\n\n${picture}`,
    `Content-Type: text/plain\nContent-Disposition: attachment; filename="${word}.txt"\n\nThe log of ${word}`,
  ]);
}
