import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { draft } from './draft';
import { givenName } from './names';
import { sentencesOf } from './sentences';
import { summarize } from './summary';

const authors = { customer: 'Mei Tanaka', agent: 'Sam Lee', note: 'Noor' };
const thread = (...turns) => ({
  subject: 'Card reader',
  status: 'open',
  customerName: authors.customer,
  agentName: authors.agent,
  turns: turns.map(([voice, text]) => ({ voice, author: authors[voice], text, files: [] })),
});
const customer = (text) => ['customer', text];
const agent = (text) => ['agent', text];
const request = customer('The card reader will not connect.');

describe('sentences', () => {
  it.each([
    ['Dear support team,\nIt broke.\nBest regards,\nMei\nCEO | 555 0100', ['It broke.']],
    ['Hi Sam, it broke. Can you help?\nSent from my iPhone', ['it broke.', 'Can you help?']],
    ['It broke.\nOn Mon, 4 Jan 2027, Sam wrote:\n> Try this.', ['It broke.']],
    ['It broke.\nThanks!\nMei\nPS: The lid is loose.', ['It broke.', 'PS: The lid is loose.']],
    [
      'It works.\nThanks!\nCould you also send the invoice?',
      ['It works.', 'Thanks!', 'Could you also send the invoice?'],
    ],
    [
      'The reader in our second shop has shown the same message since\nMonday.',
      ['The reader in our second shop has shown the same message since Monday.'],
    ],
    ['@shop Dr. Wu paid 3.50 for v2.1. It broke. ^KM', ['Dr. Wu paid 3.50 for v2.1.', 'It broke.']],
    ['Hi Sam. It broke.\nMei Tanaka\nFollow us online', ['It broke.']],
    ['It broke.\nThanks, cheers!!\nShop Ltd', ['It broke.']],
    ['Hello please cancel it', ['please cancel it']],
    ['壊れました。助けてください。', ['壊れました。', '助けてください。']],
  ])('of %j', (text, sentences) => expect(sentencesOf(text, 'Mei Tanaka')).toEqual(sentences));
});

it.each([
  ['Amara Okafor', 'Amara'],
  ['Okafor, Amara', 'Amara'],
  ['amara.okafor', 'Amara'],
  ['AMARA OKAFOR', 'Amara'],
  ['Dr. Amara Okafor', 'Dr. Amara Okafor'],
  ['田中芽衣', '田中芽衣'],
  ['amara@example.com', undefined],
  ['Accounts Team', undefined],
])('greets %s as %s', (name, greeted) => expect(givenName(name)).toBe(greeted));

describe('the next step and the draft follow the conversation', () => {
  const advice = agent('Please restart it.');
  const promise = agent('Sorry about that. I will send a new reader today.');
  it.each([
    [[], 'Ours. Nobody has written', 'Thank you for your message about “Card reader”'],
    [[request], 'Ours. Send Mei a first reply', 'What exactly do you see'],
    [[request, customer('Any update?')], 'Ours. Give Mei the update', 'kept you waiting'],
    [
      [request, agent('Which model is it? Thanks!')],
      'Waiting for Mei to answer: “Which model is it?”',
      'Which model is it?',
    ],
    [
      [request, agent('Is it the blue one?'), customer('Yes, thanks')],
      'Ours. Reply',
      'Thank you for those details',
    ],
    [[request, advice], 'Waiting for Mei to say whether', 'Did our last message help?'],
    [
      [request, advice, customer('Thanks, but it still fails.')],
      'Ours. It is not solved',
      'Thank you for trying that',
    ],
    [[request, advice, customer('That fixed it, thanks!')], 'can be resolved', 'glad to hear'],
    [[request, advice, customer('It is not working now.')], 'Ours. It is not solved', 'still not right'],
    [
      [request, advice, customer('That fixed it. Will the next update break it?')],
      'Answer Mei: “Will the next update break it?”',
      'I will find out',
    ],
    [
      [request, advice, customer("It's sorted now, a restart didn't work so I reset it.")],
      'can be resolved',
      'glad to hear',
    ],
    [[request, promise], 'Ours. We told Mei: “I will send a new reader today.”', 'still open with us'],
    [[request, promise, customer('Great, thank you!')], 'Ours. We told Mei', 'as soon as I have news'],
  ])('%j', (turns, nextStep, drafted) => {
    expect(summarize(thread(...turns)).split('Next step: ')[1]).toContain(nextStep);
    expect(draft(thread(...turns))).toContain(drafted);
  });
});

it('keeps an early promise and note in a long thread', () => {
  const chat = Array.from({ length: 10 }, (_, n) => [
    customer(`Reading ${n}.`),
    agent(`Try channel ${n}.`),
  ]).flat();
  const summary = summarize(
    thread(request, agent('I will refund the fee.'), ['note', 'Key account.'], ...chat),
  );
  expect(summary).toContain(
    '• (16 earlier turns left out)\n• Sam: I will refund the fee.\n• Noor (note): Key account.',
  );
});

it('does not ask for what the customer has told already', () => {
  const text = draft(thread(customer('Since Monday the app crashes on my iPhone.')));
  expect(text).toContain('What exactly do you see');
  expect(text).not.toMatch(/When did it start|Which device/);
});

describe('the draft fits the kind of request', () => {
  it.each([
    ['Someone has logged into my account from abroad.', 'What have you noticed that was not you'],
    ['You suspended my account and I do not know why.', 'I will find out why this happened'],
    ['We were charged twice in March.', 'date and amount of the payment'],
    ['I want a refund for the spare reader.', 'I will check whether this can be refunded'],
    ['Where is my refund?', 'still waiting for your refund'],
    ['Please cancel our subscription.', 'what is needed to cancel it'],
    ['My parcel was stolen from the porch.', 'order or tracking number'],
    ['I bought the add-on and never received it.', 'do not have what you paid for'],
    ['Could you send me a copy of the invoice?', 'Which invoice is it?'],
    ['I couldn’t recover my shop account.', 'cannot get into your account'],
    ['It won’t let me install anything.', 'Which device or model'],
    ['I can’t add a product to the menu.', 'When did it start'],
    ['Please call me on 020 7946 0000.', 'When would suit you?'],
    ['This is really poor service.', 'we have disappointed you'],
    ['Could you move our delivery day to Friday?', 'I will see what can be done'],
    ['How do I export the sales of one day?', 'You asked: “How do I export the sales of one day?”'],
    ['Great service, the staff are delighted.', 'Thank you for the kind words'],
    ['I forgot my shop password.', 'cannot get into your account'],
    ['It would be nice to have a darker screen.', 'pass your feedback on'],
    ['Also, do you sell paper rolls in bulk?', 'You asked:'],
    ['Help!', 'tell me a little more'],
  ])('%s', (text, drafted) => expect(draft(thread(customer(text)))).toContain(drafted));

  it.each([
    'Can someone add a second user to my account?',
    'James from our Hackney shop needs his own login.',
    'I paid by bank transfer this morning, for your records.',
    'What is your refund policy for annual plans?',
    'We stopped selling flowers, so the scale is free for the bakery.',
    'We open in May, so any advice would be great.',
    'We may have to move the visit if we can’t open in May.',
    'There were no errors in the import of our products.',
    'That seller has zero feedback and sells gloves for triple the price.',
  ])('assumes no trouble in “%s”', (text) => {
    expect(draft(thread(customer(text)))).not.toMatch(/sorry|refunded|your feedback|Could you tell/);
  });
});

it('asks no second round of questions once the matter is described', () => {
  const described = customer('The reader crashes whenever a customer taps a foreign card.');
  expect(draft(thread(described, agent('Which model is it?'), customer('The blue one.')))).not.toContain('?');
});

it('follows what the customer says now', () => {
  const turns = [request, agent('Please restart it.'), customer('It still fails. I want a refund.')];
  expect(draft(thread(...turns))).toContain('whether this can be refunded');
});

it('does not offer an article as news to someone whose attempt has failed', () => {
  const article = { title: 'Reader', text: 'Restart it.', url: null };
  const tried = thread(request, agent('Please restart it.'), customer('It still fails.'));
  expect(draft({ ...tried, article })).toContain('You may have tried some of this already.');
  expect(draft({ ...thread(customer('I already restarted it.')), article })).toContain('You may have tried');
  expect(draft({ ...thread(request), article })).not.toContain('already');
});

it('does not look into a first message that only brings good news', () => {
  expect(draft(thread(customer('The refund arrived. No problem any more, thank you!')))).toContain(
    'I am glad',
  );
  expect(draft(thread(customer('No problem any more, but the lid is broken.')))).not.toContain('I am glad');
});

it('keeps the short answer to our question in the summary', () => {
  const answer = customer(
    `Windows 10. Nothing you suggested has worked. The error still comes back daily. We cannot take cards at all. It is not good enough for a shop.`,
  );
  expect(summarize(thread(request, agent('Which system is it?'), answer))).toContain('Mei: Windows 10.');
});

it('gives a short summary and invents no number, whatever was written', () => {
  const word = fc.oneof(
    fc.constantFrom('Hi', 'thanks', '?', '.', '\n', 'I will send', 'error', 'refund'),
    fc.string({ unit: 'grapheme' }),
  );
  const text = fc.array(word, { maxLength: 60 }).map((words) => words.join(' ').replace(/\d/g, ''));
  const turns = fc.array(fc.tuple(fc.constantFrom('customer', 'agent'), text), { maxLength: 20 });
  fc.assert(
    fc.property(turns, (said) => {
      expect(summarize(thread(...said)).length).toBeLessThan(3000);
      expect(draft(thread(...said))).toMatch(/^Hi Mei,\n\n\D+\nSam$/);
    }),
    { seed: 71, numRuns: 100 },
  );
});
