import { whoeverUsesIt, type NewMacro } from '@desk/core/model/macro';
import { textToHtml } from '@desk/core/rules/rich-text';
import type { Sample } from '../../desk/feature';
import { createMacro } from './change-macro';

const letter = (text: string): string => textToHtml(`Hi {{first name}},\n\n${text}\n\n{{my first name}}`);

const samples: NewMacro[] = [
  {
    name: 'Ask for details',
    bodyHtml: letter(
      'To find the cause I need a little more. What did you do just before it happened, and what did you see? A screenshot helps.',
    ),
    changes: { status: 'pending' },
  },
  {
    name: 'Looking into it',
    bodyHtml: letter('Thank you for telling us. I am looking into it and will write again today.'),
  },
  {
    name: 'Fixed',
    bodyHtml: letter('This is fixed now. If you still see it, answer this mail and #{{number}} opens again.'),
    changes: { status: 'resolved', resolutionNote: 'Fixed' },
  },
  {
    name: 'Escalate',
    kind: 'internal_note',
    bodyHtml: textToHtml('{{name}} cannot work until this is solved. I am on it.'),
    changes: { priority: 'urgent', assigneeUid: whoeverUsesIt, addTags: ['escalated'] },
  },
];

export const sampleMacros: Sample = {
  async add(write) {
    for (const macro of samples) await createMacro(write, { ...macro, shared: true, sample: true });
  },
  async remove(write) {
    await write.db
      .deleteFrom('macros')
      .where('workspaceId', '=', write.workspaceId)
      .where('sample', '=', 1)
      .execute();
    write.announce({ topic: 'macros' });
  },
};
