import { createContext, use, type ComponentType, type ReactNode, type Ref } from 'react';
import type { LocalFile } from '@desk/core/model/attachment';
import type { Contact } from '@desk/core/model/contact';
import type { Ticket } from '@desk/core/model/ticket';
import type { MessageKind, TimelineItem } from '@desk/core/model/timeline';
import type { AlongChanges } from '@desk/core/model/triage';
import type { KeyTaker } from '../platform/editor-types';
import type { AppFeature } from './feature';

export interface FileList {
  files: LocalFile[];
  setFiles: (change: (files: LocalFile[]) => LocalFile[]) => void;
}

/** What a composer's tools can see and do. */
export interface Composing extends FileList {
  ticket: Ticket;
  kind: MessageKind;
  /** A function, so that a key press renders no tool. */
  currentHtml: () => string;
  insertHtml: (html: string) => void;
  completeMention: (text: string) => void;
  /** Replaces what was typed from the last `/` up to the caret. */
  completeCommand: (html: string) => void;
  setHtml: (html: string) => void;
  /** Changes to the ticket that go along with the message. */
  addChanges: (changes: AlongChanges) => void;
  /** Lets a prompt take keys before the editor does. */
  keys: Ref<KeyTaker>;
}

/** The places where a screen shows other features' parts, so that it need not know them. */
export interface Slots {
  /** Mounted for as long as someone is signed in. */
  background: object;
  /** Across the top of every screen. */
  banner: object;
  /** Above and below the overview's own content. */
  overviewTop: object;
  overviewPart: object;
  /** Rows in the groups of Settings. */
  workspaceRow: object;
  preferenceRow: object;
  accountRow: object;
  /** Under the sign-in form. */
  signInLink: object;
  contactPart: { contact: Contact };
  /** A `Mark` in a ticket's row. */
  ticketMark: { ticket: Ticket };
  /** A `ToolButton` beside a ticket's number. */
  ticketTool: { ticket: Ticket };
  /** The last button there, which opens a menu. */
  ticketMenu: { ticket: Ticket };
  /** A `Chip` in a ticket's header. */
  ticketChip: { ticket: Ticket };
  /** In the sheet that a tap on the due time opens. */
  dueDetail: { ticket: Ticket };
  /** Between the timeline and the composer. */
  ticketFooter: { ticket: Ticket };
  /** A button beside Reply. `compose` adds to the draft and opens the composer on it. */
  ticketAction: { ticket: Ticket; compose: (kind: MessageKind, html: string, changes: AlongChanges) => void };
  /** Under an event's line. */
  eventFooter: { item: TimelineItem };
  /** Under a message's text. */
  itemFooter: { ticket: Ticket; item: TimelineItem };
  /** A line above the editor, and a button in its toolbar. */
  composerLine: Composing;
  composerTool: Composing;
  /** Lies over the composer's top row, so it is in sight however long the text is, and moves nothing. */
  composerPrompt: Composing & { html: string };
}

export const Features = createContext<AppFeature[]>([]);

export function Slot<Name extends keyof Slots>({
  name,
  with: props,
}: {
  name: Name;
  with?: Slots[Name];
}): ReactNode {
  return use(Features).map(({ fills }, index) => {
    const Fill = fills?.[name] as ComponentType<object> | undefined;
    return Fill && <Fill key={index} {...props} />;
  });
}
