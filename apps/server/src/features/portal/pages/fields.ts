import { randomUUID } from 'node:crypto';
import { html } from 'hono/html';
import { portalLimits } from '@desk/core/model/portal';
import { timelineLimits } from '@desk/core/model/timeline';
import { formatSize } from '@desk/core/rules/attachments';
import { keptFileField, keptFileToken, type PostedForm } from '../posted-form';
import type { Site } from '../site';
import type { Markup } from './layout';

interface Field {
  name: string;
  label: string;
  isRequired?: boolean;
}

/** A form for a message and its files. Sending the same page twice stores one message. */
export function messageForm(
  site: Site,
  form: PostedForm,
  action: string,
  fields: Markup,
  button: string,
): Markup {
  return html`<form id="form" method="post" action="${action}" enctype="multipart/form-data">
    ${formProblem(form)}
    <input type="hidden" name="once" value="${form.values.once ?? randomUUID()}" />
    ${fields} ${filesField(site, form)}
    <button class="button">${button}</button>
  </form>`;
}

export function formProblem({ problems }: PostedForm): Markup | false {
  const message = problems.form ?? 'That was not sent. Please check what is marked below.';
  return Object.keys(problems).length > 0 && html`<p class="notice bad" role="alert">${message}</p>`;
}

export function lineField(form: PostedForm, field: Field, autocomplete: 'name' | 'email' | 'off'): Markup {
  // type="email" would refuse addresses in other scripts, which the server takes.
  const keypad = autocomplete === 'email' && html`inputmode="email" autocapitalize="none" spellcheck="false"`;
  const value = form.values[field.name];
  return labelled(
    form,
    field,
    html`<input ${attributesOf(form, field)} autocomplete="${autocomplete}" ${keypad} value="${value}" />`,
  );
}

export function textField(form: PostedForm, field: Field, rows: number): Markup {
  // prettier-ignore
  return labelled(form, field, html`<textarea ${attributesOf(form, field)} rows="${rows}">${form.values[field.name]}</textarea>`);
}

function filesField({ read }: Site, form: PostedForm): Markup {
  const field = { name: 'files', label: 'Files', isRequired: false };
  const kept = form.files.map(
    (file) =>
      html`<label class="kept">
        <input type="checkbox" name="${keptFileField}" value="${keptFileToken(read, file)}" checked />
        <bdi>${file.name}</bdi> <small>${formatSize(file.size)}</small>
      </label>`,
  );
  return labelled(
    form,
    field,
    html`${kept}<input ${attributesOf(form, field)} type="file" multiple />
      <small
        >Optional. Up to ${timelineLimits.attachments} files, ${formatSize(portalLimits.filesBytes)}
        together.</small
      >`,
  );
}

function labelled({ problems }: PostedForm, { name, label }: Field, control: Markup): Markup {
  return html`<div class="field">
    <label for="${name}">${label}</label>
    ${control} ${problems[name] && html`<p class="problem" id="${name}-problem">${problems[name]}</p>`}
  </div>`;
}

function attributesOf({ problems }: PostedForm, { name, isRequired = true }: Field): Markup {
  const invalid = problems[name] && html`aria-invalid="true" aria-describedby="${name}-problem"`;
  return html`id="${name}" name="${name}" dir="auto" ${isRequired && 'required'} ${invalid}`;
}
