/** English phrases that show what a sentence does. Each is tried on one sentence, in any case. */
export function cue(phrases: string): RegExp {
  const choices = phrases
    .trim()
    .split(/\s*;\s*/)
    .join('|');
  return new RegExp(`(?<![a-z])(?:${choices.replaceAll("'", "['’]?")})(?![a-z])`, 'i');
}

const deeds =
  'send|call|ring|check|look|refund|replace|update|get back|be in touch|write|e-?mail|contact|follow up|pass|forward|escalate|investigate|fix|ship|arrange|ask|find out|let you know|keep you|come|visit|reissue|cancel|credit';

export const cues = {
  /** Politeness, which tells a reader nothing. */
  courtesy:
    cue(`^(?:many )?thank(?:s| you); ^thx; sorry; apolog\\w+; hope (?:this|that|it|you); appreciate; we hear you;
    (?:here|happy|glad|like|love|want) to help; help's here; keep us (?:posted|updated); ^(?:please )?let (?:us|me) know(?:\\W*$| how| if);
    anything else; (?:other|further|more|additional) questions; good question; reach back; stay safe; we're here; we'll be here;
    have a (?:good|great|nice); look(?:ing)? forward; update us; jump in; welcome to; what we can (?:do|suggest); ^gotcha; good to hear; that's odd; fingers crossed; ^of course\\W*$`),
  asks: cue(`[a-z]{0,30}[?？][^\\w?？]{0,9}$; ^(?:\\w+ to confirm, )?(?:did|have|are|do) you; (?:^|so |please |kindly |, )(?:send|share|tell|confirm|provide|give us);
    (?:let (?:us|me) know|like to know) (?:what|which|the|your|when|where|whether); (?:could|can|would) you`),
  done: cue(`(?:i|we)(?:'ve| have| had)? (?:now |just |already |also )*(?:[a-z]{2,}[^e]ed|sent|reset|made|put|set|given|found|paid);
    (?:has|have) (?:now )?been (?:[a-z]+ed|sent|reset); ^resolved:`),
  promises:
    cue(`(?:i|we|team|someone|colleague|engineer|technician)(?:'ll| will| shall|'m going to| am going to|'re going to| are going to) (?:\\w+ )?(?:${deeds});
    (?:i'm|i am|we're|we are) (?:still |now |currently )?(?:investigating|looking into|working on|sending|checking|escalating)`),
  /** Something that is to happen, though nobody here has to do it. */
  foretells: cue(`(?:should|will) (?:reach|arrive|be (?:back|with you|[a-z]+ed|sent))`),
  advises:
    cue(`try; trying; recommend; suggest; make sure; check; steps; article; guide; here's how; refer to; restart; https?:\\S+;
    you (?:can|may|could|should|need); ^(?:please )?(?:open|hold|press|turn|go|click|tap|use|follow|see)`),
  wants:
    cue(`please; pls; plz; (?:i|we)(?: need| want|'d like| would like); (?:can|could|would|will) (?:you|i|we); how (?:do|can|to);
    is there; is it possible; refund; cancel`),
  trouble:
    cue(`not; no longer; never; nothing; (?:can|won|don|doesn|didn|isn|wasn|hasn|haven|couldn|aren|wouldn)'t; cannot; unable; errors?; fail\\w*;
    crash\\w*; broken?; stuck; stop\\w*; problems?; issues?; bug\\w*; wrong; missing; los[et]; ignor\\w+; flaw\\w*; nowhere; refus\\w+; freez\\w+; slow; twice; still; vanish\\w*;
    disappear\\w*; disconnect\\w*; locked; jam(?:s|med|ming)?; damaged; fix; trouble; forg[eo]t; hack(?:ed|ers?|ing); down`),
  /** A number, code or quoted message. */
  detail: /\d|["“]/,
  solved:
    cue(`(?:that|it|this) (?:fixed|solved|worked|did it|did the trick|helped); works? (?:now|again|fine|great|perfectly);
    (?:working|fixed|solved|sorted|resolved|fine) (?:now|again); (?:is|it's|all) (?:fixed|solved|sorted|resolved|good|set); found it; figured it out;
    never ?mind; (?:can|please) close`),
  opinion: cue(
    `^(?:feedback|suggestion); (?:some|my|our|quick|of) feedback; (?:a|my|one|small) suggestion; feature request; i wish; was better;
    (?:would|it'd) be (?:nice|great|good|better) (?:to have|to see|to be able|if (?!you (?:could|can|would) (?!add))\\w+); bring back; (?:please|pls) add (?:support|an? (?:option|way|feature))`,
  ),
  /** Outweighs what the customer says of earlier attempts. */
  solvedNow: cue(
    `(?:it's|it is|all) (?:sorted|fixed|solved|working|resolved) now; started working again; no (?:problem|issue)s? any ?more`,
  ),
  tried: cue(`(?:i|we)(?:'ve| have)? (?:already \\w+|tried)`),
  thanks: cue(`thanks?; thx; cheers; appreciate`),
  noBetter:
    cue(`still(?! have (?:the|my|an?) (?!same|problem|issue|error)); same (?:problem|issue|error|thing); no (?:luck|change|difference); (?:didn|doesn|don|won)'t (?:help|work|fix|solve);
    (?:did|does|do|is) not (?:help|work|fix|solve)\\w*; nothing (?:works|worked|helps|helped|changed); none of; already (?:tried|did|done); tried (?:that|this|it|everything|all)`),
  /** A question that an answer settles, unlike a request or a cry of annoyance. */
  inquires: cue(
    `^(?:(?:also|and|btw|but|so),? )?(?!what's going on|what is going on|how is it possible|what the|(?:can|could|would|will) (?:you|someone|somebody|anyone))(?:how|what|when|where|which|who|why|is|are|do|does|can|will|should)`,
  ),
  requests: cue(
    `(?:can|could|would|will) you(?! (?:please )?(?:help|tell|explain)); (?:i|we)(?:'d| would) like; ^(?:please|kindly) (?!help)\\w+`,
  ),
  praises: cue(
    `thank you so much; (?:great|excellent|brilliant|fantastic|wonderful) (?:service|support|job|work); (?:i|we) (?:really )?love`,
  ),
  chases: cue(
    `awaiting (?:a |your )?(?:reply|response); any (?:updates?|news|progress); still waiting; (?:no|any) (?:reply|response|answer); heard (?:back|nothing); following up`,
  ),
};
