import type { Priority, TicketType } from '@desk/core/model/ticket';

/** Who acts: the administrator who set the desk up, or a sample teammate. */
export type Teammate = 'you' | 'noor' | 'tomas';

export type Step =
  | { customer: string }
  | { by: Teammate; reply: string }
  | { by: Teammate; note: string }
  | { by: Teammate; pending: true }
  | { by: Teammate; resolve: string };

export interface Story {
  from: string;
  subject: string;
  request: string;
  minutesAgo: number;
  type?: TicketType;
  priority?: Priority;
  steps?: Step[];
}

/** Customers of a made-up company that sells tills and card readers to small shops. Oldest first. */
export const stories: Story[] = [
  {
    from: 'daniel@corner-cafe.example',
    subject: 'Add a tip prompt to the card reader',
    request:
      'Hello,\n\nCan the reader ask for a tip before the customer taps? Hardly anyone carries coins now.\n\nDaniel',
    minutesAgo: 2900,
    type: 'request',
    priority: 'low',
    steps: [
      {
        by: 'tomas',
        reply:
          'Hi Daniel,\n\nIt can. Open Settings, then Payments, and turn on Tips. You can pick three amounts.',
      },
      { customer: 'Found it, thank you. The staff are delighted.' },
      { by: 'tomas', resolve: 'Showed where to turn on tips' },
    ],
  },
  {
    from: 'chloe@ateliermarchand.example',
    subject: 'Invoice shows our old VAT number',
    request: 'Our last invoice still has the VAT number from before we incorporated. Could you reissue it?',
    minutesAgo: 1500,
    steps: [
      {
        by: 'you',
        reply: 'Hello Chloé,\n\nOf course. Could you send the new number and the registered company name?',
      },
      { by: 'you', pending: true },
    ],
  },
  {
    from: 'ravi@greenleaf.example',
    subject: 'Scale weighs in pounds after the update',
    request: 'Since last night’s update the scale at till 2 shows pounds. Our prices are per kilo.',
    minutesAgo: 420,
    priority: 'high',
    steps: [
      { by: 'noor', note: 'The update resets the unit on older scales. Third report this week.' },
      {
        by: 'noor',
        reply:
          'Hi Ravi,\n\nSorry about that. Hold the Unit key for five seconds and it will switch back to kilos.',
      },
      { customer: 'That fixed till 2. Will it happen again at the next update?' },
    ],
  },
  {
    from: 'mei@paperlantern.example',
    subject: 'Charged twice for this month',
    request: 'Hi, our bank statement shows two subscription payments on the same day. Can you refund one?',
    minutesAgo: 150,
    steps: [
      {
        by: 'you',
        reply:
          'Hi Mei,\n\nYou are right, and I am sorry. I have refunded the second payment. It should reach you within three working days.',
      },
      { by: 'you', resolve: 'Refunded the duplicate payment' },
    ],
  },
  {
    from: 'amara@harbourbakery.example',
    subject: 'Receipt printer stops halfway through',
    request:
      'Good morning,\n\nThe receipt printer stops halfway through longer receipts and blinks orange. We have changed the roll twice.\n\nAmara',
    minutesAgo: 110,
    priority: 'high',
    steps: [
      {
        by: 'you',
        reply:
          'Hi Amara,\n\nAn orange blink usually means that it is short of power. Is it plugged into the wall, or into the till?',
      },
      { customer: 'Into the till. I moved it to the wall socket and it still stops, just a bit later.' },
      {
        by: 'noor',
        note: 'Their printer is from the batch with weak power bricks. We can send a new brick free of charge.',
      },
    ],
  },
  {
    from: 'jonas@nordicbikes.example',
    subject: 'Second till for our new workshop',
    request:
      'We open a workshop next door on the first of next month. What do we need for a second till that shares our stock?',
    minutesAgo: 45,
    type: 'request',
  },
  {
    from: 'daniel@corner-cafe.example',
    subject: 'Card reader will not connect, queue at the door',
    request:
      'The reader has said “Searching” for ten minutes. The Wi-Fi works on my phone. We can only take cash!',
    minutesAgo: 8,
    priority: 'urgent',
  },
];
