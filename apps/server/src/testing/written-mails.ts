// Invented mails, laid out as each program lays them out.

export interface WrittenMail {
  name: string;
  raw: string;
  outcome: 'created' | 'auto_reply' | 'bounce';
  /** The sender's own words, which must stay in view. */
  shown: string[];
  /** Whether the earlier mail must be folded away. */
  folds: boolean;
}

export const earlier = 'Please restart the printer';

const us = 'Acme Support &lt;<a href="mailto:support@acme.test">support@acme.test</a>&gt;';
const plainUs = 'Acme Support <support@acme.test>';
const answering = 'In-Reply-To: <earlier@acme.test>';

function raw(name: string, subject: string, body: string, headers: string[]): string {
  const key = name.replace(/\W+/g, '-').toLowerCase();
  return [
    ...(headers.some((header) => header.startsWith('From:')) ? [] : [`From: Kim <${key}@customer.test>`]),
    'To: support@acme.test',
    `Subject: =?utf-8?B?${Buffer.from(subject).toString('base64')}?=`,
    `Message-ID: <${key}@customer.test>`,
    ...headers.map((header) => header.replace('earlier@', `earlier-${key}@`)),
    `Content-Type: text/${body.startsWith('<') ? 'html' : 'plain'}; charset=utf-8`,
    '',
    body,
  ].join('\r\n');
}

function answer(name: string, subject: string, body: string, shown: string[], folds = true): WrittenMail {
  return { name, raw: raw(name, subject, body, [answering]), outcome: 'created', shown, folds };
}

function request(name: string, subject: string, body: string, shown: string[]): WrittenMail {
  return { name, raw: raw(name, subject, body, []), outcome: 'created', shown, folds: false };
}

function automatic(
  outcome: WrittenMail['outcome'],
  name: string,
  subject: string,
  body: string,
  ...headers: string[]
): WrittenMail {
  return { name, raw: raw(name, subject, body, headers), outcome, shown: [], folds: false };
}

const gmail = (top: string, attribution: string, quoted = earlier, below = ''): string =>
  `<div dir="ltr">${top}</div><br><div class="gmail_quote gmail_quote_container"><div dir="ltr" class="gmail_attr">${attribution}<br></div><blockquote class="gmail_quote" style="margin:0px 0px 0px 0.8ex;border-left:1px solid rgb(204,204,204);padding-left:1ex">${quoted}</blockquote>${below}</div>`;

const word = (
  top: string,
  headers: string,
  quoted = `<p class=MsoNormal>${earlier}<o:p></o:p></p>`,
): string =>
  `<html xmlns:o="urn:schemas-microsoft-com:office:office"><body><div class=WordSection1><p class=MsoNormal>${top}<o:p></o:p></p><p class=MsoNormal><o:p>&nbsp;</o:p></p><div style='border:none;border-top:solid #E1E1E1 1.0pt;padding:3.0pt 0cm 0cm 0cm'><p class=MsoNormal>${headers}<o:p></o:p></p></div>${quoted}</div></body></html>`;

const block = (labels: string, time: string): string => {
  const values = [us, time, 'Kim', 'Printer'];
  return labels
    .split('|')
    .map((label, at) => `<b>${label}:</b> ${values[at] ?? ''}`)
    .join('<br>');
};
const english = block('From|Sent|To|Subject', 'Tuesday, January 5, 2027 10:00 AM');
const wrote = `On Tue, Jan 5, 2027 at 10:00\u202fAM ${us} wrote:`;

// prettier-ignore
export const writtenMails: WrittenMail[] = [
  answer('Gmail in Spanish', 'Re: Impresora', gmail('Sigue sin funcionar.', `El mar, 5 ene 2027 a las 10:00, Acme Support (&lt;support@acme.test&gt;) escribió:`), ['Sigue sin funcionar.']),
  answer('Gmail in Russian', 'Re: Принтер', gmail('Не помогло.', `вт, 5 янв. 2027 г. в 10:00, ${us}:`), ['Не помогло.']),
  answer('Gmail in Korean', 'Re: 프린터', gmail('아직 안 됩니다.', `2027년 1월 5일 (화) 오전 10:00, ${us}님이 작성:`), ['아직 안 됩니다.']),
  answer('Gmail in Turkish', 'Re: Yazıcı', gmail('Hâlâ çalışmıyor.', `${us}, 5 Oca 2027 Sal, 10:00 tarihinde şunu yazdı:`), ['Hâlâ çalışmıyor.']),
  answer('Gmail in Hebrew', 'Re: מדפסת', gmail('עדיין לא עובד', `\u202aבתאריך יום ג׳, 5 בינו׳ 2027 ב-10:00 מאת \u202aAcme Support\u202c\u200f &lt;\u202asupport@acme.test\u202c\u200f&gt;:\u202c`), ['עדיין לא עובד']),
  answer('Gmail in Thai', 'Re: Printer', gmail('ยังใช้ไม่ได้', `ในวันที่ อ. 5 ม.ค. 2027 เวลา 10:00 ${us} เขียนว่า:`), ['ยังใช้ไม่ได้']),
  answer('Gmail between quotes', 'Re: Printer', gmail('', wrote, 'Which model?', `<div>The A4 one.</div><blockquote class="gmail_quote">Since when?</blockquote><div>Since Monday.</div>`), ['The A4 one.', 'Since Monday.'], false),
  answer('Gmail typed into the quote', 'Re: Printer', gmail('See my answers below in red.', wrote, `Which model? <font color="#ff0000">The A4 one.</font>`), ['The A4 one.'], false),
  answer('Gmail with a signature under the quote', 'Re: Printer', `${gmail('Still jammed.', wrote)}<span class="gmail_signature_prefix">-- </span><br><div class="gmail_signature">Kim, 555 0100</div>`, ['Still jammed.', 'Kim, 555 0100']),
  answer('Gmail in plain German', 'Re: Drucker', `Geht wieder.\n\nAm Di., 5. Jan. 2027 um 10:00 Uhr schrieb Acme Support <\nsupport@acme.test>:\n\n> ${earlier}\n>\n`, ['Geht wieder.']),
  answer('Outlook in French', 'RE: Imprimante', word('Toujours en panne.', block('De&nbsp;|Envoyé&nbsp;|À&nbsp;|Objet&nbsp;', 'mardi 5 janvier 2027 10:00')), ['Toujours en panne.']),
  answer('Outlook in Romanian', 'RE: Imprimantă', word('Tot nu merge.', block('De la|Trimis|Către|Subiect', 'marți, 5 ianuarie 2027 10:00')), ['Tot nu merge.']),
  answer('Outlook on the web in Indonesian', 'Bls: Printer', `<div class="elementToProof">Masih macet.</div><div id="appendonsend"></div><hr style="display:inline-block;width:98%" tabindex="-1"><div id="divRplyFwdMsg" dir="ltr"><font face="Calibri">${block('Dari|Dikirim|Kepada|Subjek', 'Selasa, 05 Januari 2027 10.00')}</font><div>&nbsp;</div></div><div>${earlier}</div>`, ['Masih macet.']),
  answer('Outlook on an iPhone', 'Re: Printer', `<div dir="ltr">No luck.</div><div id="ms-outlook-mobile-signature">Get <a href="https://outlook.test">Outlook for iOS</a></div><hr><div id="divRplyFwdMsg">${english}</div><div>${earlier}</div>`, ['No luck.']),
  answer('Outlook with German answers in the quote', 'AW: Drucker', word('Meine Antworten finden Sie unten in Rot.', block('Von|Gesendet|An|Betreff', 'Dienstag, 5. Januar 2027 10:00'), `<p class=MsoNormal>Welches Modell? <span style='color:red'>Das große.</span></p>`), ['Das große.'], false),
  answer('Outlook with French answers in the quote', 'RE: Imprimante', `Mes réponses ci-dessous.\n\n-----Message d'origine-----\nDe : ${plainUs}\nEnvoyé : mardi 5 janvier 2027 10:00\nÀ : Kim\nObjet : Imprimante\n\nQuel modèle ?\n=> Le grand.`, ['Le grand.'], false),
  answer('Outlook with marked answers and no word of them', 'RE: Printer', word('Thanks, Kim', english, `<p class=MsoNormal>Which model?</p><p class=MsoNormal><b><i><span style='color:#1F497D'>[Kim Lee] </span></i></b><span style='color:#1F497D'>The A4 one.</span></p>`), ['The A4 one.'], false),
  answer('Outlook with see below', 'RE: Printer', word('Hi Sam, please see below.', english, `<p class=MsoNormal>Which model? - The A4 one.</p>`), ['The A4 one.'], false),
  answer('Outlook with only a signature on top', 'RE: Printer', `Kim Lee\n\n-----Original Message-----\nFrom: ${plainUs}\nSent: 05 January 2027 10:00\nTo: Kim\nSubject: Printer\n\n> ${earlier}\n\nI did, twice.`, ['I did, twice.']),
  answer('Apple Mail on an iPhone', 'Re: Stampante', `<html><body dir="auto">Non va.<br id="lineBreakAtBeginningOfSignature"><div dir="ltr">Inviato da iPhone</div><div dir="ltr"><br><blockquote type="cite">Il giorno 5 gen 2027, alle ore 10:00, ${us} ha scritto:<br><br></blockquote></div><blockquote type="cite"><div dir="ltr">\ufeff<p>${earlier}</p></div></blockquote></body></html>`, ['Non va.']),
  answer('Apple Mail in plain Japanese', 'Re: プリンター', `直りました。\n\n> 2027/01/05 10:00、${plainUs}のメール:\n> \n> ${earlier}\n`, ['直りました。']),
  answer('Apple Mail below the quote', 'Re: Printer', `<html><body><div><blockquote type="cite"><div>On 5 Jan 2027, at 10:00, ${us} wrote:</div><br class="Apple-interchange-newline"><div>${earlier}</div></blockquote></div><br><div>Done, and it prints.</div></body></html>`, ['Done, and it prints.']),
  answer('Thunderbird below the quote', 'Re: Printer', `Op 05-01-2027 om 10:00 schreef Acme Support:\n> ${earlier}\n\nDat hielp niet.\n\n-- \nKim`, ['Dat hielp niet.']),
  answer('Thunderbird in HTML', 'Re: Drukarka', `<html><body><p>Nadal nie działa.</p><div class="moz-cite-prefix">W dniu 5.01.2027 o&nbsp;10:00, Acme Support\n pisze:<br></div><blockquote type="cite" cite="mid:earlier@acme.test"><p>${earlier}</p></blockquote></body></html>`, ['Nadal nie działa.']),
  answer('Thunderbird with pasted commands last', 'Re: Printer', `On 1/5/27 10:00, Acme Support wrote:\n> ${earlier}\n\nI did. The console now says\n\n> lpstat -p\n> printer A4 disabled`, ['I did.', 'printer A4 disabled'], false),
  answer('Yahoo', 'Re: Printer', `<html><body><div class="ydp1yahoo-style-wrap"><div dir="ltr">Still stuck.</div></div><div id="ydp2yahoo_quoted_4471" class="ydp2yahoo_quoted"><div style="font-size:13px;color:#26282a;"><div>\n On Tuesday, January 5, 2027 at 10:00:12 AM EST, ${us} wrote:\n </div><div><br></div><div><div id="ydp3yiv1"><p>${earlier}</p></div></div></div></div></body></html>`, ['Still stuck.']),
  answer('Yahoo on Android', 'Re: Printer', `<div>It works now.</div><div id="ymail_android_signature">Sent from Yahoo Mail on Android</div><br><blockquote style="margin: 0 0 20px 0;"><div style="color:#6D00F6;"><div>On Tue, Jan 5, 2027 at 10:00, Acme Support</div><div>&lt;support@acme.test&gt; wrote:</div></div><div style="border-left: 1px solid #6D00F6;">${earlier}</div></blockquote>`, ['It works now.']),
  answer('Samsung', 'RE: Printer', `<html><body dir="auto"><div dir="auto">No change.</div><div id="composer_signature">Sent from my Galaxy</div><div align="left" dir="auto"><div>-------- Original message --------</div><div>From: ${us} </div><div>Date: 05/01/2027  10:00  (GMT+00:00) </div><div>To: Kim </div><div>Subject: Printer </div><div><br></div></div><p>${earlier}</p></body></html>`, ['No change.']),
  answer('Proton', 'Re: Printer', `<div>Fixed, thanks.</div><div class="protonmail_signature_block">Sent with Proton Mail secure email.</div><div class="protonmail_quote">\n On Tuesday, January 5th, 2027 at 10:00, ${us} wrote:<br><blockquote class="protonmail_quote" type="cite">${earlier}</blockquote><br></div>`, ['Fixed, thanks.']),
  answer('Proton below the quote', 'Re: Printer', `<div>Hello,</div><div class="protonmail_quote">\n On Tuesday, January 5th, 2027 at 10:00, ${us} wrote:<br><blockquote class="protonmail_quote" type="cite">${earlier}</blockquote><div>I did, and it smokes.</div></div>`, ['I did, and it smokes.']),
  answer('Zoho', 'Re: Printer', `<div><div>Same fault.</div><div class="zmail_extra_hr"></div><div class="zmail_extra"><div id="Zm-_Id_-Sgn1">---- On Tue, 05 Jan 2027 10:00:00 +0000 <b>${us}</b> wrote ---<br></div><blockquote id="blockquote_zmail">${earlier}</blockquote></div></div>`, ['Same fault.']),
  answer('QQ Mail', '回复：打印机', `还是不行。\n\n------------------ 原始邮件 ------------------\n发件人: "Acme Support" <support@acme.test>;\n发送时间: 2027年1月5日(星期二) 上午10:00\n收件人: "Kim";\n主题: 打印机\n\n${earlier}`, ['还是不行。']),
  answer('Mutt with a date in the last new line', 'Re: Printer', `On 4 January 2027 your colleague sam@acme.test promised this instead:\n> ${earlier}\n\nWhich is right?`, ['your colleague sam@acme.test promised', 'Which is right?'], false),
  answer('an answer with pasted headers', 'Re: Printer', `Here is the mail that never arrived:\n\nFrom: scanner@customer.test\nDate: 4 Jan 2027 09:12\nTo: kim@customer.test\nSubject: Scan\n\nCan you see it in your logs?\n\nOn Tue, 5 Jan 2027 at 10:00, ${plainUs} wrote:\n> ${earlier}`, ['Can you see it in your logs?']),
  request('a request that pastes a mail from Outlook', 'Is this from you?', `I got this today:\n\nFrom: Billing <billing@acme-pay.test>\nSent: Monday, January 4, 2027 9:12 AM\nTo: Kim\nSubject: Invoice\n\nPay now.\n\nShould I pay it?`, ['Should I pay it?']),
  request('a question about absence notices', 'Out of office: how do I set it?', 'I leave on Friday.', ['I leave on Friday.']),
  request('a question about automatic replies', 'Auto-reply: not working since the update', 'Our customers get none.', ['Our customers get none.']),
  request('a complaint about a parcel', 'Delivery failed, parcel not delivered', 'Where is order 4471?', ['Where is order 4471?']),
  automatic('auto_reply', 'an absence notice from Exchange', 'Automatische Antwort: Drucker', 'Ich bin bis 11.01. nicht im Büro.'),
  automatic('auto_reply', 'an absence notice in Turkish', 'Otomatik yanıt: Yazıcı', 'Ofis dışındayım.', answering),
  automatic('auto_reply', 'an absence notice from Notes', 'AUTO: Kim Lee is out of the office (returning 11/01/2027)', 'I am out of the office until 11/01/2027.\n\nNote: This is an automated response to your message "Printer".'),
  automatic('auto_reply', 'an absence notice from Gmail', 'Away until Monday Re: Printer', 'Back on Monday.', answering, 'Precedence: bulk', 'X-Autoreply: yes'),
  automatic('auto_reply', 'an absence notice from Yahoo', 'Auto Response: Printer', 'I am travelling.'),
  automatic('bounce', 'a bounce from qmail', 'failure notice', `Hi. This is the qmail-send program at mx.customer.test.\n\n<kim@customer.test>:\nSorry, no mailbox here by that name. (#5.1.1)`, 'From: MAILER-DAEMON@mx.customer.test'),
  automatic('bounce', 'a bounce from Exchange', 'Undeliverable: Printer', `Delivery has failed to these recipients or groups:\n\nkim@customer.test\nRemote Server returned '550 5.1.1 RESOLVER.ADR.RecipNotFound; not found'`, 'From: Microsoft Outlook <MicrosoftExchange329e71ec88ae4615bbc36ab6ce41109e@customer.test>'),
  automatic('bounce', 'a bounce in Portuguese', 'Não é possível entregar: Impressora', 'Falha na entrega aos seguintes destinatários:\n\nkim@customer.test\n550 5.1.1 User unknown', 'From: postmaster@customer.test'),
  automatic('bounce', 'a bounce from a gateway', 'Mail delivery failed: returning message to sender', 'kim@customer.test\n552 5.2.2 Mailbox full', 'From: Mail Delivery System <noreply@gateway.test>'),
  answer('Gmail in Portuguese', 'Re: Impressora', gmail('Continua parada.', `Em ter., 5 de jan. de 2027 às 10:00, ${us} escreveu:`), ['Continua parada.']),
  answer('Gmail in Arabic', 'Re: Printer', gmail('لا تعمل', `في الثلاثاء، ٥ يناير ٢٠٢٧ في ١٠:٠٠ ص تمت كتابة ما يلي بواسطة \u202aAcme Support\u202c\u200f &lt;\u202asupport@acme.test\u202c\u200f&gt;:\u202c`), ['لا تعمل']),
  answer('Gmail in Hungarian', 'Re: Nyomtató', gmail('Nem megy.', `${us} ezt írta (időpont: 2027. jan. 5., K, 10:00):`), ['Nem megy.']),
  answer('Gmail in Finnish', 'Re: Tulostin', gmail('Ei toimi.', `ti 5.1.2027 klo 10.00 Acme Support (support@acme.test) kirjoitti:`), ['Ei toimi.']),
  answer('Gmail in Hindi', 'Re: Printer', gmail('काम नहीं कर रहा', `मंगल, 5 जन॰ 2027, 10:00 am को ${us} ने लिखा:`), ['काम नहीं कर रहा']),
  answer('Gmail on Android', 'Re: Printer', gmail('Nope', `On Tue, 5 Jan 2027, 10:00 Acme Support, &lt;support@acme.test&gt; wrote:`), ['Nope']),
  answer('Outlook in Swedish', 'SV: Skrivare', word('Fungerar inte.', block('Från|Skickat|Till|Ämne', 'den 5 januari 2027 10:00')), ['Fungerar inte.']),
  answer('Outlook in Japanese', 'RE: プリンター', word('直りません。', block('差出人|送信日時|宛先|件名', '2027年1月5日 10:00')), ['直りません。']),
  answer('Outlook for Mac', 'Re: Printer', word('Same again.', block('From|Date|To|Subject', 'Tuesday, 5 January 2027 at 10:00')), ['Same again.']),
  answer('Outlook in Italian with answers in the quote', 'R: Stampante', word('Ti rispondo sotto in rosso.', block('Da|Inviato|A|Oggetto', 'martedì 5 gennaio 2027 10:00'), `<p>Quale modello? <span style='color:red'>Il grande.</span></p>`), ['Il grande.'], false),
  answer('Outlook with answers in a colour', 'RE: Printer', word('Mine are in red.', english, `<p>Which model? <span style='color:red'>The big one.</span></p>`), ['The big one.'], false),
  answer('Outlook with initials', 'RE: Printer', word('Thanks', english, `<p>Which model? [KL] The big one.</p>`), ['The big one.'], false),
  answer('Outlook with a long signature', 'RE: Printer', word('Still down.<br>Kim Lee<br>T: 555 0100<br>E: kim@customer.test<br>This mail is confidential.', english), ['Still down.', 'This mail is confidential.']),
  answer('Windows Mail', 'RE: Printer', `Not yet.\n\nSent from Mail for Windows\n\nFrom: Acme Support\nSent: 05 January 2027 10:00\nTo: Kim\nSubject: Printer\n\n${earlier}`, ['Not yet.']),
  answer('GMX', 'Aw: Drucker', `<html><body><div>Geht nicht.</div><div name="quote" style="margin:10px 5px"><div><b>Gesendet:</b>&nbsp;Dienstag, 05. Januar 2027 um 10:00 Uhr<br/><b>Von:</b>&nbsp;${us}<br/><b>An:</b>&nbsp;kim@customer.test<br/><b>Betreff:</b>&nbsp;Drucker</div><div name="quoted-content">${earlier}</div></div></body></html>`, ['Geht nicht.']),
  answer('Yandex', 'Re: Принтер', `<div>Не работает.</div><div>05.01.2027, 10:00, "Acme Support" &lt;support@acme.test&gt;:</div><blockquote><p>${earlier}</p></blockquote><div>-- </div><div>Ким</div>`, ['Не работает.', 'Ким']),
  answer('Roundcube', 'Re: Imprimante', `Toujours rien.\n\nLe 2027-01-05 10:00, Acme Support a écrit :\n> ${earlier}`, ['Toujours rien.']),
  answer('Evolution', 'Re: Printer', `On Tue, 2027-01-05 at 10:00 +0000, Acme Support wrote:\n> Which model?\n\nThe big one.\n\n> ${earlier}\n\nDone.\n-- \nKim`, ['The big one.', 'Done.'], false),
  answer('K-9 Mail', 'Re: Printer', `Works.\n\nOn 5 January 2027 10:00:12 GMT, ${plainUs} wrote:\n>${earlier}\n\n-- \nSent from my Android device with K-9 Mail.`, ['Works.']),
  answer('Fastmail', 'Re: Printer', `<div>Sorted.</div><div>On Tue, Jan 5, 2027, at 10:00 AM, Acme Support wrote:<br></div><blockquote type="cite" id="qt"><p>${earlier}</p></blockquote>`, ['Sorted.']),
  answer('Notes', 'Re: Printer', `No good.\n\n\nFrom:   ${plainUs}\nTo:     Kim\nDate:   05/01/2027 10:00\nSubject:        Printer\n\n\n${earlier}`, ['No good.']),
  answer('Apple Mail in Swedish', 'Re: Skrivare', `Tack!\n\n> 5 jan. 2027 kl. 10:00 skrev ${plainUs}:\n> \n> ${earlier}`, ['Tack!']),
  answer('an answer that ends in pasted output', 'Re: Printer', `I ran it.\n\n> lpstat -p\n> printer A4 disabled`, ['printer A4 disabled'], false),
  answer('an answer with a journey', 'Re: Booking', `Yes please\nFrom: Berlin\nTo: Paris\nDate: 3 May\nThanks\n\nOn Tue, 5 Jan 2027 at 10:00, ${plainUs} wrote:\n> ${earlier}`, ['To: Paris', 'Thanks']),
  request('a bounce passed on', 'Fwd: Undeliverable: Invoice', 'Why does this come back?\n\n550 5.1.1 User unknown', ['Why does this come back?']),
  request('a request from a postmaster', 'Please whitelist our server', 'It is mx.customer.test.', ['It is mx']),
  automatic('auto_reply', 'an absence notice in French', 'Réponse automatique : Imprimante', 'Je suis absent.'),
  request('an absence that a person may have typed', 'Out of Office: Printer', 'I am out of the office until Monday, so call Sam about it.', ['call Sam']),
  automatic('auto_reply', 'an absence notice with a plain Re', 'Re: Printer', 'This is an automatic reply. I am out of the office until Monday.', answering),
  automatic('bounce', 'a bounce from Gmail', 'Delivery Status Notification (Failure)', 'Address not found', 'From: Mail Delivery Subsystem <mailer-daemon@gateway.test>'),
];
