import { html } from 'hono/html';
import type { PostedForm } from '../posted-form';
import type { Site } from '../site';
import { lineField, messageForm, textField } from './fields';
import { page, type Markup } from './layout';

export function requestPage(site: Site, form: PostedForm): Markup {
  const fields = html`<div class="pair">
      ${lineField(form, { name: 'name', label: 'Name' }, 'name')}
      ${lineField(form, { name: 'email', label: 'Email' }, 'email')}
    </div>
    ${lineField(form, { name: 'subject', label: 'Subject' }, 'off')}
    ${textField(form, { name: 'message', label: 'Message' }, 7)}`;
  return page(
    site,
    'Contact us',
    html`<h1>Contact us</h1>
      <p class="lead">Tell us what happened and what you need.</p>
      ${messageForm(site, form, `${site.home}/new`, fields, 'Send request')}`,
    { offersForm: false },
  );
}

export function sentPage(site: Site): Markup {
  return page(
    site,
    'We have your request',
    html`<h1>We have your request</h1>
      <p class="lead">We will answer at the email address that you gave.</p>
      ${site.pages.helpCentre && html`<a class="button quiet" href="${site.home}">Back to the help centre</a>`}`,
    { offersForm: false },
  );
}
