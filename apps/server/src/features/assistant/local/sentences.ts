const most = { lines: 120, sentences: 30, characters: 600 };

const signOffWords = `(?:(?:best|kind|warm|many|with) )*(?:regards|wishes)|best|cheers|sincerely|yours \\w+|(?:many )?thanks(?: again| in advance)?|thank you|thx|\
mit \\w+ (?:grüßen|gruß)|(?:viele|beste|liebe) grüße|gruß|cordialement|с уважением|saludos|atentamente|met vriendelijke groet(?:en)?`;
const signOff = new RegExp(`^(?:(?:${signOffWords})(?:[\\s,.!&]| and )*){1,3}$`, 'i');

// From such a line on, the words are not the writer's message.
const footer =
  /^(?:--\s*$|_{5,}|you(?: are|['’]re) receiving this|to unsubscribe|-{2,} ?original message|sent (?:from|with|via|using) |get outlook for |(?:this|the information in this) (?:e-?mail|message|communication)\b.{0,80}\b(?:confidential|intended|privileged)|confidentiality notice|on .{10,200} wrote:$)/i;
const notSpeech =
  /^(?:>|(?:from|to|cc|sent|date|subject|reply-to|von|an|gesendet|betreff|de|à|envoyé|objet) ?: |-+ ?forwarded message|begin forwarded message|[^\p{L}\p{N}]*$)/iu;

const hello =
  /^(?:hi|hello|hey|hiya|dear|greetings|good (?:morning|afternoon|evening|day)|hallo|lieber?|sehr geehrter?|guten (?:morgen|tag|abend)|bonjour|hola|добрый день|здравствуйте)(?!\p{L}),?/iu;
// Only what looks like a name, or "Hello it broke" would go as a greeting.
const addressee =
  /^(?:(?: (?:(?:Mrs?|Ms|Dr)\.|\p{Lu}[\p{Ll}'’]*|there|all|again|everyone|guys|support|team|or)){1,3} ?(?:[,.!:–—]|- |$)| \p{L}+,| there\b)?[\s,.!:–—]*/u;

const politeStart = /^(?:thanks|thank you|sorry)\b[^,–—]{0,30} [–—] (?=.{20})/i;

const sentenceEnd =
  /(?<=[.!?…]["”)]?)(?<!\b(?:[A-Z]|Mr|Mrs|Ms|Dr|vs|e\.g|i\.e|No|approx|\d)\.)\s+|(?<=[。！？])|(?<=\d\.|[a-z]{2}[.!?]|"\.)\s*(?=[A-Z][a-z]* )|\s(?=[A-Z])(?<=https?:\/\/\S{1,300}\s)/;

/** What a message says, a sentence at a time: no greeting, signature, quoted mail or social handles. */
export function sentencesOf(text: string, author: string): string[] {
  return unwrapped(spokenLines(text, author))
    .flatMap((line) => line.split(sentenceEnd))
    .slice(0, most.sentences)
    .map((sentence) => withoutGreeting(sentence.slice(0, most.characters)).replace(politeStart, '').trim())
    .filter((sentence) => /[\p{L}\p{N}].*[\p{L}\p{N}]/u.test(sentence));
}

function spokenLines(text: string, author: string): string[] {
  const lines = text.split('\n', most.lines).map(withoutHandles);
  const postscripts = lines.filter((line) => /^P\.?S\b/.test(line));
  const spoken: string[] = [];
  for (const [index, line] of lines.entries()) {
    // "Thanks!" may also open a paragraph. It signs off only where no whole sentence comes next.
    const signsOff = signOff.test(line) && !/^(?:\S+ ){4}.*[.?!]$/.test(lines[index + 1] ?? '');
    if (spoken.length > 0 && (signsOff || footer.test(line) || isName(line, author))) break;
    const rest = withoutHandles(withoutGreeting(line));
    if (!notSpeech.test(rest)) spoken.push(rest);
  }
  return [...new Set([...spoken, ...postscripts])];
}

function withoutGreeting(text: string): string {
  return hello.test(text) ? text.replace(hello, '').replace(addressee, '') : text;
}

function isName(line: string, author: string): boolean {
  const name = line.replace(/^[-–— ]+|[., ]+$/g, '').toLowerCase();
  return name === author.toLowerCase() || author.toLowerCase().split(' ').includes(name);
}

// "@support" in front, and "^KM" or "1/2" at the end, are how a short message is addressed and signed.
function withoutHandles(line: string): string {
  return line
    .replace(/^(?:@\w+[\s,-]*)+/, '')
    .replace(/(?<=[.!?] (?:-\w+ )?)\d\/\d$/, '')
    .trim()
    .replace(/(?<=[.!?] )(?:@\w+ ?)+$/, '')
    .replace(/(?:\^|(?<=\s)[*~/-])[A-Z][A-Za-z]+$/, '')
    .trim();
}

// Plain-text mail breaks its lines in the middle of sentences.
function unwrapped(lines: string[]): string[] {
  const joined: string[] = [];
  for (const [index, line] of lines.entries()) {
    const before = lines[index - 1] ?? '';
    const runsOn =
      /[^.!?]$/.test(before) && (before.length > 55 || /[,:]$/.test(before) || /^\p{Ll}/u.test(line));
    joined.push(runsOn ? `${joined.pop()} ${line}` : line);
  }
  return joined;
}

/** Cut at a word, with long links reduced to their host. */
export function shortened(text: string, length: number): string {
  const tidy = text.replace(/https?:\/\/(?:www\.)?([^\s/]+)\S*/g, (link, host: string) =>
    link.length > 45 ? `${host}/…` : link,
  );
  if (tidy.length <= length) return tidy;
  return `${tidy
    .slice(0, length)
    .replace(/\s\S{0,30}$/, '')
    .toWellFormed()}…`;
}
