import { html } from 'hono/html';
import { scores, type Rating, type Score } from '@desk/core/model/portal';
import type { PostedForm } from '../posted-form';
import type { Site } from '../site';
import { formProblem, textField } from './fields';
import { page, type Markup } from './layout';

export interface RatingView {
  path: string;
  number: number;
  isOpenToRating: boolean;
  given: Rating | null;
}

const labels: Record<Score, string> = { good: 'Good', bad: 'Bad' };

export function ratingPage(
  site: Site,
  view: RatingView,
  form: PostedForm,
  commentSent: boolean = false,
): Markup {
  const { number, isOpenToRating, given, path } = view;
  if (!isOpenToRating) {
    const title = `Request #${number} is open again`;
    return page(
      site,
      title,
      html`<h1>${title}</h1>
        <p class="lead">You can rate it here once it is resolved.</p>`,
    );
  }
  const title = given ? 'Thank you' : 'How did we do?';
  const typed = { ...form, values: { comment: given?.comment, ...form.values } };
  return page(
    site,
    title,
    html`<h1>${title}</h1>
      <p class="lead">
        ${given ? `You rated our help with request #${number} as ${given.score}.` : `Rate our help with request #${number}.`}
      </p>
      ${formProblem(form)}
      <form id="scores" class="scores" method="post" action="${path}">${ratingButtons(view, 'scores')}</form>
      ${commentSent && html`<p class="notice" role="status">Your comment has reached the team.</p>`}
      ${
        given &&
        !commentSent &&
        html`<form method="post" action="${path}">
          <input type="hidden" name="score" value="${given.score}" />
          ${textField(typed, { name: 'comment', label: 'Anything to add?' }, 4)}
          <button class="button">Send comment</button>
        </form>`
      }`,
  );
}

/** They send the form of that id, so that what is typed in it comes along. */
export function ratingButtons({ given }: RatingView, formId: string): Markup[] {
  return scores.map(
    (score) =>
      html`<button
        class="button quiet"
        form="${formId}"
        name="score"
        value="${score}"
        aria-pressed="${String(given?.score === score)}"
      >
        ${labels[score]}
      </button>`,
  );
}
