import { createHash } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

const TEXTS = {
  en: {
    title: 'You’re invited to a shared list',
    message: 'Keep track of recurring chores together in Rondo. Joining is free and needs no account.',
    action: 'Open in Rondo',
    hint: 'Nothing happens? Install Rondo, then open this link again or paste it in the app under More.',
    damaged: 'This link is incomplete. Ask for a new invitation.',
  },
  de: {
    title: 'Du bist zu einer Liste eingeladen',
    message: 'Behaltet wiederkehrende Aufgaben gemeinsam in Rondo im Blick. Kostenlos und ohne Konto.',
    action: 'In Rondo öffnen',
    hint: 'Es passiert nichts? Installiere Rondo und öffne den Link erneut oder füge ihn in der App unter „Mehr“ ein.',
    damaged: 'Dieser Link ist unvollständig. Bitte um eine neue Einladung.',
  },
};

const STYLE = `
  :root { color-scheme: light dark; --page: #ECF1EF; --text: #10201B; --muted: #4A5A54; --button: #10201B; --label: #FFF }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0D1412; --text: #F1F6F3; --muted: #A9B8B2; --button: #3DDBA5; --label: #10201B }
  }
  body { display: grid; place-items: center; min-height: 100dvh; margin: 0; background: var(--page); color: var(--text);
    font: 17px/1.4 system-ui, sans-serif; text-align: center }
  main { max-width: 360px; padding: 24px }
  h1 { margin: 16px 0 8px; font-size: 30px; font-weight: 800; line-height: 1.15; letter-spacing: -0.5px }
  p { margin: 0 0 24px; color: var(--muted) }
  #hint { font-size: 14px }
  a:not([hidden]) { display: block; margin-bottom: 24px; padding: 16px; border-radius: 16px; background: var(--button);
    color: var(--label); font-weight: 700; text-decoration: none }`;

// The fragment goes into one link to the app's own scheme and nowhere else.
const SCRIPT = `
  const isComplete = /^#v1(\\.[\\w-]+){3}$/.test(location.hash);
  document.getElementById('open').href = 'rondo://join' + location.hash;
  for (const id of ['open', 'hint']) document.getElementById(id).hidden = !isComplete;
  document.getElementById('damaged').hidden = isComplete;`;

function getSourceHash(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}

/** Forbids every request from the page, so that the browser itself keeps the fragment on the device. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src ${getSourceHash(SCRIPT)}`,
  `style-src ${getSourceHash(STYLE)}`,
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

function renderPage(language: keyof typeof TEXTS): string {
  const { title, message, action, hint, damaged } = TEXTS[language];
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Rondo: ${title}</title>
<style>${STYLE}</style>
<main>
  <svg width="112" height="112" viewBox="0 0 100 100" fill="none" stroke-width="9" stroke-linecap="round" aria-hidden="true">
    <path d="M50 10a40 40 0 1 0 38 27.6" stroke="#3DDBA5"/>
    <circle cx="73.5" cy="17.6" r="5.5" fill="#3DDBA5"/>
    <path d="M34 52l11 11 21-24" stroke="currentColor" stroke-linejoin="round"/>
  </svg>
  <h1>${title}</h1>
  <p>${message}</p>
  <a id="open" hidden>${action}</a>
  <p id="hint">${hint}</p>
  <p id="damaged" role="alert" hidden>${damaged}</p>
</main>
<script>${SCRIPT}</script>
</html>`;
}

export function addInvitationPage(app: FastifyInstance): void {
  app.get('/join', (request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .header('Content-Security-Policy', CONTENT_SECURITY_POLICY)
      .header('Referrer-Policy', 'no-referrer')
      .send(renderPage(/^de\b/i.test(request.headers['accept-language'] ?? '') ? 'de' : 'en')),
  );
}
