import { html } from '../html.js';
import { LOCALES } from '../locales/index.js';
import { getPageUrl, renderPage } from './layout.js';

const PATH = '/delete-account';

const renderError = ({ errors }, errorCode) =>
  html`<p id="error" class="error" role="alert">
    ${errorCode && (errors[errorCode] ?? errors.other)}
  </p>`;

export const renderEmailForm = ({ language, email, errorCode }) => {
  const strings = LOCALES[language].accountDeletion;
  return renderPage({
    language,
    path: PATH,
    title: strings.title,
    content: html`<p>${strings.consequence}</p>
      <p>${strings.instruction}</p>
      <form method="post" action="${getPageUrl(PATH, language)}">
        <label for="email">${strings.emailLabel}</label>
        <input
          id="email"
          name="email"
          type="email"
          autocomplete="email"
          aria-describedby="error"
          value="${email}"
          required
        />
        ${renderError(strings, errorCode)}
        <button>${strings.sendCode}</button>
      </form>`,
  });
};

export const renderCodeForm = ({ language, email, errorCode }) => {
  const strings = LOCALES[language].accountDeletion;
  return renderPage({
    language,
    path: PATH,
    title: strings.title,
    content: html`<p>${strings.codeSent(email)}</p>
      <p>${strings.consequence}</p>
      <form method="post" action="${getPageUrl(`${PATH}/confirm`, language)}">
        <input name="email" type="hidden" value="${email}" />
        <label for="code">${strings.codeLabel}</label>
        <input
          id="code"
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          aria-describedby="error"
          required
        />
        ${renderError(strings, errorCode)}
        <button class="destructive">${strings.confirm}</button>
      </form>
      <p>
        <a href="${getPageUrl(PATH, language)}">${strings.requestNewCode}</a>
      </p>`,
  });
};

/** Only the address's owner reaches this page, so it may say `hadAccount`. */
export const renderDeletionResult = ({ language, email, hadAccount }) => {
  const { deleted, noAccount } = LOCALES[language].accountDeletion;
  const { title, text } = hadAccount ? deleted : noAccount;
  return renderPage({
    language,
    path: PATH,
    title,
    content: html`<p>${text(email)}</p>`,
  });
};
