import type { Command } from './commands';

/** Every command that has a key, so that no two collide and the help can list those of other screens too. */
export const shortcuts = {
  palette: { group: 'Anywhere', label: 'Command palette', keys: ['$mod+k'], unlisted: true, opensText: true },
  search: { group: 'Anywhere', label: 'Search tickets', keys: ['/'], opensText: true },
  create: { group: 'Anywhere', label: 'New ticket', keys: ['c'] },
  back: { group: 'Anywhere', label: 'Go back', keys: ['u'] },
  help: { group: 'Anywhere', label: 'Keyboard shortcuts', keys: ['?'] },
  dismiss: { group: 'Anywhere', label: 'Close, or clear the selection', keys: ['Escape'], unlisted: true },

  overview: { group: 'Go to', label: 'Overview', keys: ['g o'] },
  tickets: { group: 'Go to', label: 'Tickets', keys: ['g t'] },
  alerts: { group: 'Go to', label: 'Alerts', keys: ['g a'] },
  knowledge: { group: 'Go to', label: 'Knowledge', keys: ['g k'] },
  contacts: { group: 'Go to', label: 'Contacts', keys: ['g c'] },

  next: { group: 'Queue', label: 'Next ticket', keys: ['j'], repeats: true },
  previous: { group: 'Queue', label: 'Previous ticket', keys: ['k'], repeats: true },
  open: { group: 'Queue', label: 'Open the ticket', keys: ['o', 'Enter'] },
  select: { group: 'Queue', label: 'Select the ticket', keys: ['x'] },
  selectAll: { group: 'Queue', label: 'Select all', keys: ['Shift+x'] },

  reply: { group: 'Ticket', label: 'Reply', keys: ['r'], opensText: true },
  note: { group: 'Ticket', label: 'Add a note', keys: ['n'], opensText: true },
  take: { group: 'Ticket', label: 'Assign to me', keys: ['i'] },
  assign: { group: 'Ticket', label: 'Assign', keys: ['a'] },
  resolve: { group: 'Ticket', label: 'Resolve', keys: ['e'], opensText: true },
  snooze: { group: 'Ticket', label: 'Snooze', keys: ['z'] },
  status: { group: 'Ticket', label: 'Set the status', keys: ['s'] },
  priority: { group: 'Ticket', label: 'Set the priority', keys: ['p'] },
  tag: { group: 'Ticket', label: 'Change the tags', keys: ['t'], opensText: true },

  send: { group: 'Writing', label: 'Send', keys: ['$mod+Enter'] },
  sendAndResolve: { group: 'Writing', label: 'Send and resolve', keys: ['$mod+Shift+Enter'] },
  sendAndPend: { group: 'Writing', label: 'Send and set pending', keys: ['$mod+Alt+Enter'] },
} satisfies Record<string, Command>;
