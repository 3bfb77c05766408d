import type { Email } from 'postal-mime';
import { forwardPrefix, replyPrefix } from '../quotes/phrases';
import { headerOf } from './headers';
import { isRedirected } from './relays';

export type MailKind = 'message' | 'auto_reply' | 'bounce';

const failureSubject =
  /undeliver|not (be )?delivered|non-?delivery|delivery (status|fail|has failed|error|problem|notification|report|delayed)|returned mail|failure notice|mail (system error|failure)|unzustellbar|non remis|no se puede entregar|onbestelbaar|non recapitabile|não (é possível|foi possível) entregar|kan inte levereras|kan ikke leveres|nie można dostarczyć|nedoručitelné|teslim edilem|не удается доставить|未送达|не доставлено|配信不能|メール(送信)?エラー|退信/i;

// Programs write these. So does someone who asks about one, but then in a first mail with a question.
const autoReplyPrefix =
  /^\[?(auto|auto[- ]?(reply|respons?e?|svar|antwort)|automat(ic|ed) (reply|response)|out of (the )?office auto-?reply|automatische antwort|abwesenheitsnotiz|réponse automatique|respuesta automática|resposta automática|risposta automatica|automatisch antwoord|automati(skt?) svar|automaattinen vastaus|odpowiedź automatyczna|automatická odpověď|otomatik yanıt|răspuns automat|automatikus válasz|balasan otomatis|αυτόματη απάντηση|автоматична відповідь|תשובה אוטומטית|رد تلقائي|自動回覆|автоматический ответ|автоответ|自動応答|自动回复|自动答复|자동 회신) ?[:：\]]/i;

// "Auto:" is also how a German customer starts a mail about a car, and "Auto-reply:" a question about one.
const typedPrefix = /^auto([- ]?(reply|response))? ?:/i;
const question = /\p{L} ?\?(\s|<|$)|？/u;
const noticeWords =
  /\b(this is an? auto|I('m| am| will be) (currently )?(out of|away|on (leave|holiday|vacation)|travell?ing)|(have|has been) received)/i;

// People write these too, when they ask about such a feature.
const absenceSubject =
  /out of (the )?office|auto(matic)?[- ]?(reply|response)|vacation|\baway\b|abwesen|absen[ct]|ausente|afwezig/i;

/** Whatever is in doubt is a message: a needless ticket costs less than a missed request. */
export function kindOf(email: Email): MailKind {
  if (isBounce(email)) return 'bounce';
  return isAutoReply(email) ? 'auto_reply' : 'message';
}

export function isAutomatic(email: Email): boolean {
  return !/^no\b/i.test(headerOf(email, 'auto-submitted') || 'no') && !isRedirected(email);
}

export function isBulk(email: Email): boolean {
  return (
    hasNoReturnPath(email) ||
    /^(bulk|list|junk)/i.test(headerOf(email, 'precedence') ?? '') ||
    /\b(all|autoreply)\b/i.test(headerOf(email, 'x-auto-response-suppress') ?? '') ||
    /^(no|do[-_.]?not)[-_.]?reply/i.test(email.from?.address ?? '') ||
    email.headers.some(({ key }) => key.startsWith('list-'))
  );
}

export function isStatusPart({ mimeType }: { mimeType: string }): boolean {
  return /^message\/(global-)?delivery-status$/.test(mimeType);
}

function isBounce(email: Email): boolean {
  const subject = email.subject ?? '';
  const sender = email.from?.address || (email.from?.name ?? '');
  if (/report-type="?(global-)?delivery-status/i.test(headerOf(email, 'content-type') ?? '')) return true;
  if (headerOf(email, 'x-failed-recipients') || /^mail(er)?[-_ ]?daemon\b/i.test(sender)) return true;
  // A customer who passes a bounce on is asking about it.
  if (forwardPrefix.test(subject) || replyPrefix.test(subject)) return false;
  const isPostmaster =
    /^(post_?master\b|microsoftexchange[\da-f]{32}@)/i.test(sender) ||
    /^mail delivery (sub)?system$/i.test(email.from?.name ?? '');
  const signs = [
    isPostmaster,
    hasNoReturnPath(email),
    failureSubject.test(subject),
    email.attachments.some(isStatusPart),
  ];
  return signs.filter(Boolean).length >= 2 && !autoReplyPrefix.test(subject);
}

function isAutoReply(email: Email): boolean {
  const says = (key: string, value: RegExp): boolean => value.test(headerOf(email, key) ?? '');
  const subject = email.subject ?? '';
  const isMarked =
    says('auto-submitted', /^auto-replied/i) ||
    says('content-type', /report-type="?disposition-notification/i) ||
    says('x-apple-action', /^vacation/i) ||
    ['x-autoreply', 'x-autorespond', 'x-autoresponder'].some((key) => says(key, /^(?!no\b)./i)) ||
    ['precedence', 'x-precedence'].some((key) => says(key, /^auto[-_]reply/i));
  if (isMarked) return true;
  const isFromProgram =
    isAutomatic(email) || hasNoReturnPath(email) || says('x-auto-response-suppress', /^all/i);
  const answers = Boolean(email.inReplyTo ?? email.references);
  const opening = (email.text ?? email.html ?? '').slice(0, 2000);
  const mayBeTyped = typedPrefix.test(subject) || question.test(opening);
  if (autoReplyPrefix.test(subject))
    return isFromProgram || answers || !mayBeTyped || noticeWords.test(opening);
  if (answers && /^\s*this is an automat(ic|ed) (reply|response)[.,]/i.test(opening)) return true;
  if (answers && /^out of (the )?office ?(:|re:)/i.test(subject)) return true;
  return (
    isFromProgram &&
    absenceSubject.test(subject) &&
    !forwardPrefix.test(subject) &&
    (answers || hasNoReturnPath(email))
  );
}

function hasNoReturnPath(email: Email): boolean {
  return /^<\s*>$|^<?mailer-daemon/i.test(headerOf(email, 'return-path') ?? '');
}
