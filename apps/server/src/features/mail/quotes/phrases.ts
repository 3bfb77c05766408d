// What mail programs write around quoted history, in their common languages.

function anyOf(words: string): string {
  return `(?:${words.replace(/\s*\n\s*/g, '|')})`;
}

const pattern = (source: string): RegExp => new RegExp(source, 'iu');
const colon = ' ?[:：]';
// Lists and mail filters put theirs before the subject's own prefix.
const tags = `((\\[[^\\]]{0,80}\\]|\\*+\\p{L}+\\*+|ext(ern(al)?)?${colon}) ?){0,3}`;

export const replyPrefix = pattern(
  `^${tags}${anyOf('re|aw|sv|vs|antw|odp|res|rif|r|ynt|vá|απ|отв|ответ|回复|回覆|答复|返信|답장|회신|رد|השב')}(\\[\\d+\\])?${colon}`,
);

export const forwardPrefix = pattern(
  `^${tags}\\[?${anyOf('fwd?|wg|tr|rv|enc|i|vb|vl|pd|doorst|ilt|πρθ|转发|轉寄|転送|전달')}${colon}`,
);

export const forwardMark = pattern(
  `^[-_ ]*(begin |anfang der |début du |inicio del |inizio )?${anyOf(`forwarded message|forwarded by .*|weitergeleiteten? nachricht
    message (transféré|réexpédié)|mensaje reenviado|messaggio inoltrato|mensagem encaminhada|doorgestuurd bericht
    vidarebefordrat meddelande|пересылаемое сообщение|转发的邮件|転送されたメッセージ`)}[-_ :]*$`,
);

export const originalMark = pattern(
  `^[-_]{2,} ?${anyOf(`original[ -]?(message|mail|email|nachricht|appointment)?|reply message|ursprüngliche nachricht
    (message|mail|e-mail) (d['’]origine|original)|mensaje original|mensagem original|messaggio originale
    (oorspronkelijk|origineel) bericht|(ursprungligt |original)meddelande|oprindelig meddelelse|opprinnelig melding
    alkuperäinen viesti|oryginalna wiadomość|wiadomość oryginalna|původní (zpráva|e-mail)|eredeti üzenet|orijinal mesaj
    исходное сообщение|原始邮件|原始郵件|邮件原件|回复的原邮件|元のメッセージ|원본 (메시지|메일)`)} ?[-_]{2,}`,
);

const label = (words: string): RegExp => pattern(`^\\*?${anyOf(words)}\\*?${colon}`);

export const fromLabel = label(
  'from|von|de|da|van|från|fra|od|lähettäjä|feladó|kimden|από|от|от кого|від|发件人|寄件者|差出人|보낸 ?사람|من|מאת|de la|dari|từ|จาก|šalje|nuo|saatja',
);

/** Unlike "Date", which a pasted header has too, only a mail program writes these. */
export const sentLabel = label(
  'sent|gesendet|envoyé|enviad[oa]( el| em)?|inviato|verzonden|skickat|sendt|wysłan[eo]|odesláno|lähetetty|küldve|gönderildi|στάλθηκε|отправлено|надіслано|发送时间|寄件日期|送信日時|보낸 ?날짜|تاريخ الإرسال|נשלח|trimis|dikirim|đã gửi|ส่ง|poslano|odoslané|изпратено|išsiųsta|saadetud',
);

export const subjectLabel = label(
  'subject|betreff|objet|asunto|assunto|oggetto|onderwerp|ämne|emne|temat|předmět|aihe|tárgy|konu|θέμα|тема|主题|主旨|件名|제목|الموضوع|נושא|subiect|subjek|chủ đề|เรื่อง|predmet|относно|tema|teema',
);

export const otherLabel = label(`date|to|cc|bcc|reply-to|importance|datum|an|kopie|à|pour|fecha|data
  para|a|aan|till|dato|til|do|komu|vastaanottaja|címzett|kime|προς|дата|кому|копия|发送日期|日期|收件人|抄送|收件者|日時|宛先
  날짜|받는 ?사람|إلى|אל|către|kepada|đến|ถึง|prima|до|kam|adressaat`);

export const wrote = pattern(
  anyOf(`wrote|writes|quoting|schrieb|a écrit|escribió|escreveu|ha scritto|schreef|geschreven|skrev|kirjoitti|napisał|pisze|napsal
    írta|yazdı|a scris|έγραψε|написал|пишет|пише|写道|寫道|書きました|のメール|작성|đã viết|menulis|كتب|כתב|เขียนว่า`),
);

export const attributionOpener = pattern(
  `^[-_ ]*(\\d|在|ในวันที่|${anyOf('on|at|am|le|el|il|op|em|den|på|w dniu|dne|pe|στις|vào|pada|في|בתאריך')} |\\p{L}{2,11}\\.?,? \\d)`,
);

const answers =
  anyOf(`answers?|comments?|responses?|repl(y|ies)|remarks|antworten|anmerkungen|kommentare|réponses?|commentaires
  respuestas?|comentarios|respostas?|comentários|risposte|commenti|antwoorden|opmerkingen|reacties?|svar|vastaukset
  odpowiedzi|odpovědi|ответы|комментарии|回复|回答|답변`);

const inTheQuote =
  anyOf(`below|in the text|unten|im text|ci-dessous|plus bas|dans (le texte|(votre|ton) (e?-?mail|message))
  abajo|entre líneas|abaixo|sotto|hieronder|nedan|nedenfor|alla|poniżej|níže|ниже|по тексту|见下|如下|下記|아래`);

const inColour =
  anyOf(`\\b(in|en|em|in het) (red|blue|green|bold|caps|colou?r|rot|blau|grün|rouge|bleu|vert|gras|rojo|azul)\\b
  \\b(em vermelho|in rosso|in blu|in het (rood|blauw))\\b|красным|红色|赤字`);

/** The sender says that they wrote into the quote, where nothing tells their words from the old ones. */
export const answersInline = pattern(
  anyOf(`\\bin-?line\\b(?! (image|picture|style))|インライン|${inColour}|${answers}.{0,30}${inTheQuote}|${inTheQuote}.{0,20}${answers}
    \\b(see|siehe|voir|ver|vedi|zie|se) ${inTheQuote}`),
);

/** "[Kim Lee] Yes", which Outlook puts before each comment, or the arrow that people put by hand. */
export const commentMark =
  /(^|[.?!] )(\[\p{Lu}(\p{Ll}[\p{L} .,'-]{0,40}|\p{Lu}{1,2})\]|[-=]{1,2}>|[→➔\uf0e0\uf0e8]) ?\p{L}/u;
