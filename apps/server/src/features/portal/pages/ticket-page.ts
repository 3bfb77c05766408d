import { html, raw } from 'hono/html';
import type { Status } from '@desk/core/model/ticket';
import type { Attachment } from '@desk/core/model/timeline';
import { formatSize, hasPreview } from '@desk/core/rules/attachments';
import type { CustomerVisibleItem } from '@desk/core/rules/customer-view';
import { withEmbeddedImages } from '@desk/core/rules/mail-markup';
import type { Conversation } from '../conversation';
import type { PostedForm } from '../posted-form';
import type { Site } from '../site';
import { messageForm, textField } from './fields';
import { page, timeOf, type Markup } from './layout';
import { ratingButtons, type RatingView } from './rating-page';

export interface TicketView {
  conversation: Conversation;
  /** The private link. */
  path: string;
  rating?: RatingView;
  form: PostedForm;
  /** What the visitor has just sent. */
  sent?: string;
}

const statusWords: Record<Status, string> = {
  new: 'Received',
  open: 'In progress',
  pending: 'Waiting for you',
  resolved: 'Resolved',
  closed: 'Closed',
};

const answerLabels: Partial<Record<Status, string>> = {
  resolved: 'Not solved? Write to reopen it',
  closed: 'Write to start a new request',
};

export function ticketPage(site: Site, view: TicketView): Markup {
  const { conversation, path, rating, form, sent } = view;
  const { number, subject, status, messages, hasEarlier, isMerged } = conversation;
  const field = { name: 'message', label: answerLabels[status] ?? 'Your answer', isRequired: false };
  const unsent =
    sent === 'rating' &&
    html`<p class="notice" role="status">Thank you for rating. What you wrote is not sent yet.</p>`;
  const answer = html`${unsent} ${textField(form, field, 5)}`;
  return page(
    site,
    subject,
    html`${
        sent === 'request' &&
        html`<div class="notice" role="status">
          <strong>We have your request.</strong> Our answer will appear on this page, so bookmark it or keep
          this link:
          <a class="address" href="${path}">${site.read.config.url}${path}</a>
        </div>`
      }
      <p class="trail">Request #${number} <span class="status ${status}">${statusWords[status]}</span></p>
      <h1 dir="auto">${subject}</h1>
      ${isMerged && html`<p class="notice">We are handling this together with another request. You can still write here.</p>`}
      ${hasEarlier && html`<a class="button quiet" href="${path}?all">Show earlier messages</a>`}
      <ol class="messages">
        ${messages.map((item) => message(site, view, item))}
      </ol>
      ${sent === 'answer' && html`<p class="notice" role="status">Your answer has reached the team.</p>`}
      ${
        rating?.isOpenToRating &&
        html`<aside class="panel">
          <h2>How did we do?</h2>
          <div class="scores">${ratingButtons(rating, 'form')}</div>
        </aside>`
      }
      ${messageForm(site, form, `${path}#form`, answer, 'Send')}
      <p><small>Anyone who has this page's link can read and answer this request.</small></p>`,
    { offersForm: false },
  );
}

function message(site: Site, { conversation, path }: TicketView, item: CustomerVisibleItem): Markup {
  const pathOfFile = (id: string): string => `${path}/files/${item.id}/${id}`;
  const files = item.attachments.filter(({ inline }) => !inline);
  // The contact's stored name is never shown: the visitor may only have typed their address.
  const author = item.authorId === conversation.contactId ? 'You' : item.authorName;
  return html`<li class="${item.kind}" ${item === conversation.messages.at(-1) && html`id="latest"`}>
    <p class="byline">
      <strong><bdi>${author}</bdi></strong> ${timeOf(site, item.createdAt)}
    </p>
    <div class="text" dir="auto">${raw(withEmbeddedImages(item.bodyHtml, pathOfFile))}</div>
    ${files.length > 0 && html`<div class="files">${files.map((file) => fileLink(file, pathOfFile(file.id)))}</div>`}
  </li>`;
}

function fileLink(file: Attachment, path: string): Markup {
  return html`<a href="${path}">
    ${hasPreview(file) && html`<img src="${path}" alt="" loading="lazy" />`}
    <bdi>${file.name}</bdi> <small>${formatSize(file.size)}</small>
  </a>`;
}
