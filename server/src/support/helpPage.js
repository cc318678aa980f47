import {UK_RISK_WARNING} from '@exchange/core/accounts';
import {HELP_TOPICS} from './helpTopics.js';

const STYLE = `
  html.light { --page: #fff; --text: #1a1a1a; --muted: #5c6370; --line: #e4e7ee; --link: #2a5ac4; color-scheme: light }
  html.dark { --page: #0d121e; --text: #f2f5fa; --muted: #a3adc2; --line: #2a344b; --link: #93b5ff; color-scheme: dark }
  body { max-width: 44rem; margin: 0 auto; padding: 1rem; font: 1rem/1.45 system-ui, sans-serif; color: var(--text); background: var(--page); overflow-wrap: anywhere }
  h1 { margin: .25rem 0; font-size: 1.3rem }
  h2 { margin: 1.5rem 0 0; font-size: 1.05rem }
  a { color: var(--link) }
  p { margin: 0 0 .75rem; color: var(--muted) }
  details { border-bottom: 1px solid var(--line) }
  summary { padding: .75rem 0; cursor: pointer }
  summary::marker { color: var(--link) }
  footer { margin-top: 1.5rem; font-size: .85rem }`;

const escapeHtml = text =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

const question = ([asked, answer]) =>
  `<details><summary>${escapeHtml(asked)}</summary><p>${escapeHtml(answer)}</p></details>`;

const topic = ([title, answers]) =>
  `<h2>${escapeHtml(title)}</h2>${Object.entries(answers).map(question).join('\n')}`;

export function helpPage({supportEmail, isDark}) {
  const email = escapeHtml(supportEmail);
  return `<!doctype html>
<html lang="en-GB" class="${isDark ? 'dark' : 'light'}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Help</title>
<style>${STYLE}</style>
<main aria-label="Help topics">
<h1>How can we help?</h1>
<p>If your answer is not here, send us a message in the app or write to <a href="mailto:${email}" target="_top">${email}</a>.</p>
${Object.entries(HELP_TOPICS).map(topic).join('\n')}
<footer><p>${escapeHtml(UK_RISK_WARNING)}</p></footer>
</main>
</html>`;
}
