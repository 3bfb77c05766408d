import { topicWords } from '@desk/core/rules/topic-words';
import type { DraftBrief } from '../provider';
import { cues } from './cues';
import { matterIn, type Matter } from './matters';
import { givenName } from './names';
import { exchangeIn, ourLast, questionsIn, read, standingOf, type Said, type Standing } from './reading';
import { shortened } from './sentences';

const longestQuotedArticle = 1200;
const wordsOfADescription = 4;
const comeBack = 'If anything else comes up, just reply to this message.';
const gladToHear = `I am glad to hear that it is sorted, and thank you for letting me know. ${comeBack}`;

/** A reply that fits where the conversation stands. Its only facts come from the conversation and the article. */
export function draft(brief: DraftBrief): string {
  const { customerName, agentName } = brief;
  const name = givenName(customerName);
  return [
    name ? `Hi ${name},` : 'Hello,',
    ...bodyOf(brief, read(brief)),
    ...(agentName ? [`Best regards,\n${givenName(agentName) ?? agentName}`] : []),
  ].join('\n\n');
}

function bodyOf(brief: DraftBrief, said: Said[]): string[] {
  const standing = standingOf(said);
  const request = requestName(brief.subject);
  if (brief.status === 'resolved' || brief.status === 'closed') {
    return [`Thank you for ${request}. We have marked it as resolved. ${comeBack}`];
  }
  const last = exchangeIn(said).at(-1);
  switch (standing) {
    case 'solved':
      return [gladToHear];
    case 'thanked':
      return [`You are welcome. ${comeBack}`];
    case 'thanked for a promise':
      return ['You are welcome. I will write again as soon as I have news.'];
    case 'we asked':
      return [
        `I am following up on ${request}. To go on, I still need to hear from you:`,
        listed(last ? questionsIn(last) : []),
      ];
    case 'we promised':
      return [
        `I am following up on ${request}. It is still open with us, and I will write again as soon as I have news.`,
      ];
    case 'we answered':
      return [
        `I am following up on ${request}. Did our last message help? If not, tell me where things stand and I will take it from there.`,
      ];
    default:
      return answer(brief, said, standing);
  }
}

function answer({ subject, article }: DraftBrief, said: Said[], standing: Standing): string[] {
  const customer = said.filter(({ voice }) => voice === 'customer');
  const latest = customer.at(-1)?.sentences ?? [];
  const told = [subject, ...customer.flatMap(({ sentences }) => sentences)];
  // What the customer says now outweighs what the ticket began with.
  const matter = (customer.length > 1 ? matterIn(latest) : undefined) ?? matterIn(told);
  const opening = openingFor(standing, requestName(subject), said, matter);

  if (standing === 'customer chases') return [`${opening} I will check where it stands and write back.`];
  if (standing === 'customer asks') return [opening, undertaking(latest, matterIn(latest))];
  if (standing === 'first contact' && onlyGoodNews(latest)) return [gladToHear];
  const hasTried = standing === 'no better' || latest.some((line) => cues.tried.test(line));
  if (article) return [opening, ...offer(article, hasTried)];
  if (!matter && latest.some((line) => cues.opinion.test(line))) {
    return [
      'Thank you for telling us. I cannot promise a change, but I will pass your feedback on to the team.',
    ];
  }
  if (!matter && onlyPraises(told)) return ['Thank you for the kind words. I will share them with the team.'];

  const toldLittle = topicWords(told.join(' ')).length < wordsOfADescription;
  // Someone who has described the matter and answered our questions is owed progress, not a second round.
  const ours = said.filter(({ voice }) => voice === 'agent');
  const mayAsk = ours.every((turn) => questionsIn(turn).length === 0) || (toldLittle && ours.length === 1);
  const questions = matter && mayAsk ? stillToAsk(matter, said, subject) : [];
  if (matter && questions.length > 0) {
    const lead = questions.length > 1 ? ['Could you tell me:'] : [];
    return [opening, ...lead, listed(questions), `Once I have that, ${matter.undertaking}`];
  }
  if (standing === 'no better') return [opening, 'I will look for another way to solve it and write back.'];
  const unclear =
    standing === 'first contact' && !matter && toldLittle && !said.some(({ files }) => files.length > 0);
  return [opening, undertaking(latest, matter, unclear)];
}

/** What we will do next, where there is nothing particular to ask. */
function undertaking(latest: string[], matter: Matter | undefined, unclear = false): string {
  const question = latest.findLast(
    (line) => cues.inquires.test(line) && line.endsWith('?') && topicWords(line).length > 1,
  );
  if (question) {
    const quoted = shortened(question.replace(/[\s?!]+$/, '?'), 200);
    return `You asked: “${quoted}” I will find out and write back with the answer.`;
  }
  if (matter) return matter.undertaking;
  if (latest.some((line) => cues.requests.test(line))) return 'I will see what can be done and let you know.';
  return unclear
    ? 'Could you tell me a little more about what you need, or what went wrong?'
    : 'I will look into it and write back with what I find.';
}

function onlyPraises(told: string[]): boolean {
  return told.some((line) => cues.praises.test(line)) && asksNothing(told, cues.wants);
}

function onlyGoodNews(told: string[]): boolean {
  const rest = told.map((line) => line.replace(cues.solvedNow, ''));
  return told.some((line) => cues.solvedNow.test(line)) && asksNothing(rest, cues.requests);
}

function asksNothing(told: string[], wish: RegExp): boolean {
  return ![cues.trouble, cues.asks, wish, /\bbut\b/i].some((cue) => told.some((line) => cue.test(line)));
}

function stillToAsk({ questions }: Matter, said: Said[], subject: string): string[] {
  const known = said.flatMap(({ sentences, files }) =>
    files.length > 0 ? [...sentences, 'screenshot'] : sentences,
  );
  return questions
    .filter(({ covered }) => !covered.test([subject, ...known].join('\n')))
    .map(({ ask }) => ask);
}

function openingFor(standing: Standing, request: string, said: Said[], matter: Matter | undefined): string {
  const [ours, theirs] = [ourLast(said), exchangeIn(said).at(-1)];
  const has = (turn: typeof ours | undefined, cue: RegExp): boolean =>
    !!turn?.sentences.some((line) => cue.test(line));
  switch (standing) {
    case 'nothing said':
    case 'first contact':
      return matter?.regret
        ? `Thank you for getting in touch. ${matter.regret}`
        : `Thank you for ${request}.`;
    case 'customer chases':
      return `I am sorry to have kept you waiting.`;
    case 'no better':
      return `Thank you for ${has(ours, cues.advises) ? 'trying that' : 'letting me know'}. I am sorry that it is still not right.`;
    case 'customer asks':
      return has(theirs, cues.solved) ? 'I am glad that helped.' : 'Thank you for writing back.';
    default:
      return questionsIn(ours).length > 0 ? 'Thank you for those details.' : 'Thank you for letting me know.';
  }
}

function offer({ title, text, url }: NonNullable<DraftBrief['article']>, afterAttempts: boolean): string[] {
  const lead = afterAttempts ? 'You may have tried some of this already. ' : '';
  const closing = 'If that does not settle it, reply here and I will take it further.';
  const fits = text.length <= longestQuotedArticle;
  if (url && !fits) return [`${lead}Our article “${title}” should help: ${url}`, closing];
  return [
    `${lead}This is from our article “${title}”:`,
    text,
    ...(url ? [`You can also read it here: ${url}`] : []),
    closing,
  ];
}

function requestName(subject: string): string {
  return subject && subject.length <= 80
    ? `your message about “${subject.replace(/\.$/, '')}”`
    : 'your message';
}

function listed(lines: string[]): string {
  return lines.length === 1 ? lines.join('') : lines.map((line) => `• ${line}`).join('\n');
}
