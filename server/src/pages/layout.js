import { html } from '../html.js';
import { LANGUAGES, LOCALES } from '../locales/index.js';

const STYLE = html`<style>
  :root {
    color-scheme: light dark;
    --background: #f7fae8;
    --surface: #ffffff;
    --text: #1d2611;
    --muted: #5c7035;
    --accent: #2b4d21;
    --error: #b91c1c;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #11170c;
      --surface: #1c2515;
      --text: #eef3e2;
      --muted: #aebd92;
      --accent: #a5d18d;
      --error: #fca5a5;
    }
  }
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    background: var(--background);
    color: var(--text);
    font:
      16px/1.55 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    padding: 28px 20px;
    border-radius: 0 0 28px 28px;
    background: linear-gradient(#3a6329, #2b4d21);
    color: #ffffff;
    text-align: center;
  }
  header strong {
    display: block;
    font-size: 28px;
  }
  main {
    width: min(640px, 100% - 32px);
    margin: 20px auto;
    padding: 24px;
    border-radius: 20px;
    background: var(--surface);
  }
  h1 {
    margin: 0;
    font-size: 24px;
    line-height: 1.25;
  }
  h2 {
    margin: 24px 0 0;
    font-size: 18px;
  }
  a {
    color: var(--accent);
  }
  label {
    display: block;
    margin: 20px 0 6px;
    font-weight: 600;
  }
  input,
  button {
    width: 100%;
    min-height: 50px;
    padding: 0 16px;
    border-radius: 14px;
    font: inherit;
  }
  input {
    border: 1px solid var(--muted);
    background: var(--background);
    color: inherit;
  }
  button {
    margin-top: 16px;
    border: 0;
    background: var(--accent);
    color: var(--surface);
    font-weight: 600;
    cursor: pointer;
  }
  button.destructive {
    background: var(--error);
  }
  .error {
    margin: 6px 0 0;
    color: var(--error);
  }
  nav {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
  }
  nav a {
    padding: 10px 12px;
    color: var(--muted);
  }
  footer {
    padding-bottom: 24px;
  }
</style>`;

export const getPageUrl = (path, language) => `${path}?language=${language}`;

/** Returns the document for `content`. `path` is the page's own path. */
export const renderPage = ({ language, path, title, content }) => {
  const { tagline, privacy, accountDeletion } = LOCALES[language];
  const languageLinks = LANGUAGES.map(
    tag =>
      html`<a href="${getPageUrl(path, tag)}" lang="${tag}"
        >${LOCALES[tag].languageName}</a
      >`,
  );
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · Sowshelf</title>
        ${STYLE}
      </head>
      <body>
        <header><strong>Sowshelf</strong> ${tagline}</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>
          <nav>
            <a href="${getPageUrl('/privacy', language)}">${privacy.title}</a>
            <a href="${getPageUrl('/delete-account', language)}"
              >${accountDeletion.title}</a
            >
            ${languageLinks}
          </nav>
        </footer>
      </body>
    </html>`.text;
};
