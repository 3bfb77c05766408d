import { cue } from './cues';

/** A kind of request, and what an agent needs to know before they can act on it. */
export interface Matter {
  /** How one of the customer's sentences shows it. */
  sign: RegExp;
  /** Only where something has gone wrong. */
  regret?: string;
  /** A question is left out once anyone in the conversation has said something that `covered` matches. */
  questions: { ask: string; covered: RegExp }[];
  /** What the agent does once nothing is left to ask. It promises no outcome. */
  undertaking: string;
}

const errorMessage = {
  ask: 'What exactly do you see when it happens? A screenshot or the wording of any message is ideal.',
  covered:
    /screenshot|(?:error|warning) (?:message|code)|(?:any|no) error|warning|\berror\W{1,3}[\w-]*\d|\b\d+ error|\b0x\w+|stop ?code|\b(?:says?|said|shows? up|showing)\b|["“].{8,200}["”]/i,
};
const start = {
  ask: 'When did it start, and did anything change around then?',
  covered:
    /\b(?:since|yesterday|today|last (?:night|week)|this morning|ago|after|updated?|when did|days|weeks?|minutes)\b/i,
};
const device = {
  ask: 'Which device or model are you using?',
  covered:
    /\b(?:model|device|platform|version|specs|system|win(?:dows)?|mac\w*|i(?:phone|pad|os)|android|linux|pc|ps\d|playstation|xbox|tv|laptop|chrome|safari|firefox)\b/i,
};
const account = {
  ask: 'Which user name or email address do you sign in with? Please never send your password.',
  covered: /sign in with|which account|\w@\w+\.|user ?name is/i,
};
const receiptNumber = {
  ask: 'Do you have the invoice or receipt number? Please leave out any card number.',
  covered: /(?:invoice|receipt|order) (?:number|no\b|#|[\w-]*\d)/i,
};

const our = '(?:my|our)(?: \\w+){0,2}';
const cannot =
  "(?:can't|cannot|can not|couldn't|unable to|not able to|no longer|(?:won't|will not|doesn't|don't|not)(?: even)? (?:let|allow)(?:ting|ing)? (?:me|us))";
const didNot = "(?:not|never|(?:is|are|does|do|did|has|have|wo)n't)";

/** The first that fits is taken. */
const matters: Matter[] = [
  {
    sign: cue(`(?:account|password|e-?mail|channel)\\b.{0,20}\\b(?:hacked|compromised|stolen|taken over); (?:hack(?:ed|ing)?|stole)(?: into)? ${our} (?:account|e?-?g?mail);
      (?:i|we)(?:'ve been| have been| was| were| got) hacked; being hacked;
      (?:someone|somebody)\\b.{0,40}\\b(?:(?:log|sign)(?:ged|ed|ging|ing)? ?in(?:to| to| in)?|got into|broke into|changed|is using|accessed) ${our} (?:accounts?|password)`),
    regret: 'I am sorry to hear about your account, and I understand that this is urgent.',
    questions: [
      account,
      {
        ask: 'What have you noticed that was not you, and when?',
        covered: /noticed|changed|yesterday|today|\bago\b/i,
      },
    ],
    undertaking: 'I will look at the account and write back with what to do next.',
  },
  {
    sign: cue(
      `account\\b.{0,20}\\b(?:suspended|banned|disabled|terminated); (?:suspended|banned|disabled|terminated) ${our} account`,
    ),
    regret: 'I am sorry that you cannot use your account.',
    questions: [account],
    undertaking: 'I will find out why this happened and write back.',
  },
  {
    sign: cue(`(?:charged|billed)\\b.{0,30}\\b(?:twice|again|too much|instead|wrong\\w*|after|even though|without); (?:double|over|wrongly)[- ]?(?:charged|billed);
      (?:unexpected|unknown|unauthori[sz]ed|duplicate|extra|wrong) (?:charge|payment); why\\b.{0,20}\\b(?:charged|billed);
      (?:payment|card)s?\\b.{0,30}\\b(?:declined|taken twice); payments?\\b.{0,20}\\bfail\\w*`),
    regret: 'I am sorry about the trouble with your payment.',
    questions: [
      {
        ask: 'What are the date and amount of the payment?',
        covered: /[$€£]\s?\d|\d\s?(?:[$€£]|usd|eur|gbp)|date and amount/i,
      },
      receiptNumber,
    ],
    undertaking: 'I will check the payment and write back with what I find.',
  },
  {
    sign: cue(
      `(?:where|waiting|${didNot})\\b.{0,25}\\b(?:my|our|the) refund; refund\\b.{0,20}\\b${didNot} (?:yet )?(?:arrived|come|shown)`,
    ),
    regret: 'I am sorry that you are still waiting for your refund.',
    questions: [receiptNumber],
    undertaking: 'I will check where the refund stands and write back.',
  },
  {
    sign: cue(
      `(?:want|like|need|get|have|request|requesting|give (?:me|us)) (?:a (?:full )?refund|(?:my|our) money back); (?:please|you) refund; refund (?:me|us|please|request)`,
    ),
    questions: [receiptNumber],
    undertaking: 'I will check whether this can be refunded and write back.',
  },
  {
    sign: cue(
      `(?:to|please|you|me|i|we) (?:cancel ${our} (?:subscription|plan|membership|contract|order|booking|account)|(?:close|delete) ${our} account)`,
    ),
    questions: [
      {
        ask: 'Which account or order is it? Its number or email address is enough.',
        covered: /\w@\w+\.|\d{4}|which account/i,
      },
    ],
    undertaking: 'I will check what is needed to cancel it and write back.',
  },
  {
    sign: cue(`(?:order(?:ed)?|parcel|package|shipment|delivery)\\b.{0,60}\\b(?:${didNot} (?:\\w+ ){0,2}(?:arrive|deliver|come|came|ship)\\w*|late|delayed|missing|damaged|lost|stolen|wrong);
      where(?: is|'s) ${our} (?:order|parcel|package|delivery); ${didNot} (?:yet )?(?:received?|got) (?:${our}|the) (?:order|parcel|package|delivery)`),
    regret: 'I am sorry about the trouble with your order.',
    questions: [
      {
        ask: 'What is the order or tracking number?',
        covered: /(?:order|tracking) (?:number|no\b|id\b|#|[\w-]*\d)|\d{6}/i,
      },
    ],
    undertaking: 'I will check what has happened to the order and write back.',
  },
  {
    sign: cue(
      `(?:bought|purchased|paid|ordered)\\b.{0,80}\\b(?:${didNot} (?:yet )?(?:got|gotten|get|received?)|still (?:only|shows?|appears?|says)|(?:can't|cannot) find)`,
    ),
    regret: 'I am sorry that you do not have what you paid for.',
    questions: [receiptNumber],
    undertaking: 'I will check the purchase and write back with what I find.',
  },
  {
    sign: cue(
      `(?:copy of|(?:re)?send(?: me| us)?|reissue|correct|need)(?: \\w+){0,3} invoices?; invoice\\b.{0,30}\\b(?:wrong|old|incorrect|missing)`,
    ),
    questions: [
      {
        ask: 'Which invoice is it? Its number or date is enough.',
        covered:
          /\d{3}|\b(?:last|latest|this month|january|february|march|april|may|june|july|august|september|october|november|december)\b/i,
      },
    ],
    undertaking: 'I will look up the invoice and write back.',
  },
  {
    sign: cue(`${cannot}\\b.{0,20}\\b(?:(?:log|sign)[- ]?(?:in|on|into)|(?:access|recover|get into) ${our} (?:account|e?-?g?mail));
      (?:log|sign)[- ]?in(?:to)?\\b.{0,40}\\b(?:${cannot}|fails?); locked out; account recovery; (?:forg[eo]t\\w*|lost) (?:${our} |the )?password;
      ${didNot} (?:receiv|get|got)\\w*.{0,25}\\b(?:reset (?:my |the )?password|password reset|verification code)`),
    regret: 'I am sorry that you cannot get into your account.',
    questions: [
      account,
      { ...errorMessage, covered: new RegExp(`${errorMessage.covered.source}|forg[eo]t`, 'i') },
    ],
    undertaking: 'I will look at the account and write back with what to do next.',
  },
  {
    sign: cue(`crash\\w*; (?<!(?:no|any|without|my|in) )errors?; freez\\w+; frozen?; bug(?:s|gy)?; broken; stuck(?! in\\b| at home); (?<!\\b(?:i|we|you|have) )stop(?:s|ped); fails?; failed;
      jam(?:s|med|ming)?; glitch\\w*; refuses; disconnect\\w*; (?:blank|black|blue|loading) screen; (?:please|pls|plz|how (?:to|can i|do i)) fix;
      keeps? (?:getting (?:this|an?|the)|showing|dropping|pausing|closing|restarting|turning off|logging (?:me|us) out); (?:won't|will not|not) (?:let|allow)(?:ting|ing)? (?:me|us);
      (?:(?<!\\b(?:i|we) (?:do |did |have )?)${didNot}|${cannot}) (?:\\w+ )?(?:work|function|load|open|connect|start|print|play|sync|install|respond|launch|turn on|upload|download|scan|sav)(?:e|s|ed|ing)?`),
    regret: 'I am sorry that this is not working as it should.',
    questions: [errorMessage, start, device],
    undertaking: 'I will look into what is causing it and write back with what I find.',
  },
  {
    sign: cue(
      `(?:call|ring|phone) (?:me|us); (?:speak|talk) (?:to|with) (?:someone|somebody|a (?:person|human))`,
    ),
    questions: [
      { ask: 'Which number can we reach you on?', covered: /\d[\d ()-]{6}|which number/i },
      {
        ask: 'When would suit you?',
        covered: /\d ?[ap]m\b|\d:\d\d|today|tomorrow|morning|afternoon|any ?time|asap/i,
      },
    ],
    undertaking: 'I will see when we can call you and let you know.',
  },
  {
    sign: cue(
      `unacceptable; (?:poor|terrible|awful|worst|bad) (?:customer )?(?:service|support|experience); disappointed; (?:a|formal|my) complaint; not (?:very |at all )?happy`,
    ),
    regret: 'I am sorry that we have disappointed you.',
    questions: [],
    undertaking: 'I will look into what happened and write back.',
  },
  {
    // Trouble of no known kind, so the questions are those that fit any.
    sign: cue(`(?:i|we)(?:'m|'re|'ve| am| are| have)?(?: been| still| just| now)? ${cannot}(?! (?:wait|believe|understand|thank|find|afford|make|remember));
      ^(?:can't|cannot|unable to) (?!wait|believe); impossible to; (?:every ?time|whenever) (?:i|we) (?:try|open|start|click|use); keeps? loading;
      (?:have|having|got|there is|there's)(?: an?| some)? (?:problems?|issues?|trouble) (?:with|in|on|when|\\w+ing)`),
    regret: 'I am sorry about the trouble.',
    questions: [errorMessage, start],
    undertaking: 'I will look into it and write back with what I find.',
  },
];

export function matterIn(sentences: string[]): Matter | undefined {
  // Neither a link's words nor "if we can't" report anything.
  const spoken = sentences.map((sentence) =>
    sentence.replace(/https?:\S+|\bif (?:i|we) can(?:not|['’]?t)/gi, ''),
  );
  return matters.find(({ sign }) => spoken.some((sentence) => sign.test(sentence)));
}
