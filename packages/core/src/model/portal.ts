import { z } from 'zod';
import { megabyte } from './attachment';
import { contactLimits } from './contact';
import { emailField, optionalText, requiredLine, requiredText } from './fields';
import { ticketLimits } from './ticket';
import { minute } from './time';

export const portalLimits = {
  /** All the files of one request or answer. */
  filesBytes: 25 * megabyte,
  /** Up to this, a form with too much attached is read to its end, so that its text can be given back. */
  formBytes: 200 * megabyte,
  requestsPerNetworkHour: 20,
  requestsPerWorkspaceHour: 500,
  postsPerTicketHour: 30,
  comment: 2000,
  messagesShown: 50,
  articlesShown: 20,
  /** Leaves time for a slip to be put right, and for the last reply to arrive first. */
  ratingDelayMs: 10 * minute,
};

export const portalSettingsSchema = z.object({
  requestForm: z.boolean().describe('Anyone may send a request'),
  ticketPages: z.boolean().describe('A private link lets a customer read and answer their ticket'),
  helpCentre: z.boolean().describe('Public articles can be read and searched'),
  ratings: z.boolean().describe('Customers are asked to rate a resolved ticket'),
});
export type PortalSettings = z.infer<typeof portalSettingsSchema>;

export const pageNames: Record<keyof PortalSettings, string> = {
  requestForm: 'Request form',
  ticketPages: 'Private ticket links',
  helpCentre: 'Help centre',
  ratings: 'Ratings',
};

export function everyPage(on: boolean): PortalSettings {
  return { requestForm: on, ticketPages: on, helpCentre: on, ratings: on };
}

export function helpPath(workspaceId: string): string {
  return `/help/${workspaceId}`;
}

export const customerRequestSchema = z.object({
  name: requiredLine('Name', contactLimits.name),
  email: emailField,
  subject: requiredLine('Subject', ticketLimits.subject),
  message: requiredText('Message', ticketLimits.description),
});
export type CustomerRequest = z.infer<typeof customerRequestSchema>;

export const scores = ['good', 'bad'] as const;
export type Score = (typeof scores)[number];

export const ratingSchema = z.object({
  score: z.enum(scores, 'Choose good or bad'),
  comment: optionalText('Comment', portalLimits.comment).optional(),
});
export type Rating = z.infer<typeof ratingSchema>;

/** The message may be empty where files come with it. With a score, it was a rating's button that sent the form. */
export const customerAnswerSchema = z.object({
  message: optionalText('Message', ticketLimits.description),
  score: ratingSchema.shape.score.optional(),
});
