/** Sent inside each page, so that a page is one request. */
export const styles = `
:root {
  --ground: #f5f6f5; --surface: #fff; --line: #dde1e0; --edge: #878f8d; --text: #161b1a; --muted: #58615f;
  --accent: #0b6b63; --on-accent: #fff; --wash: #e4f2ef; --bad: #b3261e; --bad-wash: #fcedeb; --good: #17703c;
  --warm: #a8430b; --blue: #1a5bc7; --purple: #7142b8;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #121615; --surface: #1b201f; --line: #2f3736; --edge: #6f7977; --text: #ecefee; --muted: #a0aaa7;
    --accent: #5ccfc0; --on-accent: #06221e; --wash: #15302c; --bad: #ff958c; --bad-wash: #371b19; --good: #6fd096;
    --warm: #ffa66e; --blue: #85b3ff; --purple: #c3a4f7;
  }
}
* { box-sizing: border-box; }
body { margin: 0; background: var(--ground); color: var(--text); font: 1rem/1.55 -apple-system, "Segoe UI", Inter, Roboto, system-ui, sans-serif; overflow-wrap: break-word; }
header, main { max-width: 44rem; margin: 0 auto; padding: 0 1rem; }
header { display: flex; align-items: center; justify-content: space-between; gap: 1rem; min-height: 4.25rem; }
header strong { min-width: 0; font-size: 1.125rem; }
header strong a { color: inherit; text-decoration: none; }
main { padding-top: 1rem; padding-bottom: 4rem; }
main.alone { padding-top: 20vh; }
h1 { margin: 0 0 .5rem; font-size: 1.75rem; line-height: 1.2; letter-spacing: -.02em; }
h2 { margin: 0; font-size: 1.0625rem; }
a { color: var(--accent); }
small, time, .lead, .trail, .empty { color: var(--muted); }
small, time, .trail { font-size: .875rem; }
.lead { margin: 0 0 1.5rem; }
.trail { margin: 0 0 .5rem; }
.empty { padding: 2rem 0; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

.button, ::file-selector-button {
  display: inline-flex; flex: none; align-items: center; justify-content: center; min-height: 2.75rem; padding: 0 1.125rem;
  border: 1px solid var(--accent); border-radius: .5rem; background: var(--accent); color: var(--on-accent);
  font: inherit; font-weight: 600; text-decoration: none; cursor: pointer;
}
.button:active, .chips a:active, .articles a:active { opacity: .7; }
.quiet, ::file-selector-button { border-color: var(--line); background: var(--surface); color: var(--text); }
.quiet:hover { border-color: var(--edge); }
.quiet[aria-pressed=true], .chips [aria-current=true] { border-color: var(--text); background: var(--text); color: var(--ground); }
::file-selector-button { margin-inline-end: .75rem; }

.field { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: .375rem; margin-bottom: 1.125rem; }
.field > label:first-child { font-weight: 600; }
.pair { display: grid; grid-template-columns: repeat(auto-fit, minmax(15rem, 1fr)); column-gap: 1rem; }
input, textarea { min-width: 0; color: inherit; font: inherit; }
input:not([type=file], [type=checkbox]), textarea {
  width: 100%; min-height: 2.75rem; padding: .5rem .75rem; border: 1px solid var(--edge); border-radius: .5rem; background: var(--surface);
}
textarea { resize: vertical; }
::placeholder { color: var(--muted); }
[aria-invalid] { border-color: var(--bad) !important; }
.problem { margin: 0; color: var(--bad); font-size: .875rem; }
.kept { display: flex; align-items: center; gap: .5rem; min-height: 2.75rem; overflow-wrap: anywhere; }
:is(.kept, .files) small { flex: none; white-space: nowrap; }
.kept input { flex: none; width: 1.25rem; height: 1.25rem; accent-color: var(--accent); }
.notice { margin: 0 0 1.5rem; padding: .75rem 1rem; border-radius: .5rem; background: var(--wash); }
.notice.bad { background: var(--bad-wash); color: var(--bad); }
.address { display: block; margin-top: .5rem; font-size: .875rem; word-break: break-all; }

.search { display: flex; gap: .5rem; margin: 1.25rem 0 1rem; }
.chips { display: flex; flex-wrap: wrap; gap: .5rem; }
.chips a { padding: .5625rem 1rem; border: 1px solid var(--line); border-radius: 1.5rem; background: var(--surface); color: inherit; text-decoration: none; }
.articles, .messages { margin: 1.25rem 0 1.5rem; padding: 0; list-style: none; }
.articles li + li { border-top: 1px solid var(--line); }
.articles a { display: block; padding: .875rem 0; text-decoration: none; }
.articles a:hover strong { text-decoration: underline; }
.articles span { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; color: var(--muted); font-size: .9375rem; }
.panel, .messages > li { padding: 1rem; border: 1px solid var(--line); border-radius: .75rem; background: var(--surface); }
.panel { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: .75rem; margin: 1.5rem 0; }
.scores { display: flex; gap: .5rem; }
main > .scores { max-width: 24rem; margin-bottom: 1.5rem; }
main > .scores .button { flex: 1; min-height: 3.5rem; }

.status { margin-inline-start: .5rem; padding: .125rem .625rem; border: 1px solid; border-radius: 1rem; color: var(--accent); font-weight: 600; }
.status.pending, .ink-orange { color: var(--warm); }
.status.resolved, .ink-green { color: var(--good); }
.status.closed { color: var(--muted); }
.messages > li + li { margin-top: .75rem; }
.messages > .agent_reply { border-color: transparent; background: var(--wash); }
.byline { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; gap: 0 1rem; margin: 0 0 .375rem; }
.files { display: flex; flex-wrap: wrap; align-items: end; gap: .5rem; margin-top: .75rem; }
.files a { max-width: 100%; padding: .5625rem .75rem; border: 1px solid var(--line); border-radius: .5rem; background: var(--surface); text-decoration: none; }
.files img { display: block; max-width: 100%; max-height: 10rem; margin-bottom: .375rem; border-radius: .25rem; }

.text > :first-child { margin-top: 0; }
.text > :last-child { margin-bottom: 0; }
article .text { margin: 1.25rem 0; }
.text p { margin: .625rem 0; }
.text :is(h1, h2, h3, h4) { margin: 1.25rem 0 .5rem; font-size: 1.125rem; }
.text img { max-width: 100%; height: auto; background: #fff; }
.text img:not([src]) { display: none; }
.text blockquote { margin: .625rem 0; padding-inline-start: .75rem; border-inline-start: 3px solid var(--line); color: var(--muted); }
.text pre { white-space: pre-wrap; }
.text table { display: block; overflow-x: auto; border-collapse: collapse; }
.text :is(td, th) { padding: .375rem .625rem; border: 1px solid var(--line); }
.ink-red { color: var(--bad); }
.ink-blue { color: var(--blue); }
.ink-purple { color: var(--purple); }
.ink-plain { color: var(--text); }
`.replace(/\n\s*/g, '');
