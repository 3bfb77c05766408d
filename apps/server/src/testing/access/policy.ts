import type { MountedRoute } from '../../http/admission';

/**
 * Who should get into each route, written down apart from the contract and from `allows`, so that a
 * mistake in either shows. A route that matches no line must be for administrators on the web alone.
 */

const members = [
  'agent',
  'agent without permissions',
  'knowledge editor',
  'lead',
  'administrator on a phone',
  'administrator',
  'administrator with AI off',
  'administrator on the basic plan',
] as const;
export type MemberPersona = (typeof members)[number];

const except = (...left: MemberPersona[]): MemberPersona[] => members.filter((who) => !left.includes(who));

const everyMember = except();
const contactEditors = except('agent without permissions');
const leads = except('agent', 'agent without permissions', 'knowledge editor');
const articleEditors = except('agent', 'agent without permissions', 'lead');
const aiUsers = except(
  'agent without permissions',
  'administrator with AI off',
  'administrator on the basic plan',
);
const onPro = except('administrator on the basic plan');
const administratorsOnPro: MemberPersona[] = ['administrator', 'administrator with AI off'];
const administrators: MemberPersona[] = [...administratorsOnPro, 'administrator on the basic plan'];

// The first line that matches counts. `*` stands for any method, or for a path and all below it.
const policy: [who: MemberPersona[] | 'public', ...routes: string[]][] = [
  ['public', 'GET /health', 'GET /api/openapi.json', '* /api/setup', '* /auth*'],
  // These prove themselves: by a token in the address, by the operator's token, or in the socket's first message.
  ['public', 'GET /api/calendar-feed/:token/calendar.ics', 'GET /api/live'],
  ['public', 'GET /metrics'],
  ['public', 'GET /api/export/download'],
  ['public', '* /help*'],
  [everyMember, 'GET /api/portal'],
  [aiUsers, 'POST /api/tickets/:id/summary', 'POST /api/tickets/:id/draft'],
  [onPro, 'GET /api/sla-policy', 'GET /api/tickets/:id/sla'],
  [administratorsOnPro, '* /api/sla-policy'],
  [leads, 'GET /api/team-queue*', 'POST /api/mail', 'GET /api/mailbox/health'],
  [
    everyMember,
    'GET /api/contacts*',
    'GET /api/articles',
    'GET /api/articles/:id',
    'GET /api/article-categories',
  ],
  [contactEditors, '* /api/contacts*'],
  [articleEditors, '* /api/articles*'],
  [everyMember, '* /api/me*', '* /api/account*', 'GET /api/members', 'GET /api/sample-data'],
  [everyMember, '* /api/tickets*', 'GET /api/overview', 'GET /api/working-set*', 'GET /api/changes'],
  [everyMember, '* /api/views*', '* /api/read-marks'],
  [everyMember, 'GET /api/needs-reply', 'GET /api/tags', 'GET /api/passages'],
  [administratorsOnPro, '* /api/routing-rules', '* /api/webhooks*', '* /api/webhook-deliveries*'],
  [onPro, '* /api/away'],
  [
    leads.filter((who) => onPro.includes(who)),
    'GET /api/report',
    'GET /api/report.csv',
    'PUT /api/away/:uid',
  ],
  [everyMember, '* /api/macros*', 'GET /api/snoozed-tickets'],
  [everyMember, '* /api/alerts*', '* /api/notification-prefs', '* /api/push*'],
  [everyMember, '* /api/calendar-items*', '* /api/calendar-feed', 'GET /api/due-tickets'],
  [everyMember, 'GET /api/attachment-settings', '* /api/attachments*', 'GET /api/mail/received/:id*'],
];

export function whoMayCall({ method, path }: MountedRoute): MemberPersona[] | 'public' {
  const route = `${method === 'HEAD' ? 'GET' : method} ${path}`;
  const matches = (pattern: string): boolean =>
    new RegExp(`^${pattern.replace(/^\*/, '\\w+').replace('*', '(/.+)?')}$`).test(route);
  return policy.find(([, ...patterns]) => patterns.some(matches))?.[0] ?? administrators;
}
