import { html } from '../html.js';
import { LOCALES } from '../locales/index.js';
import { renderPage } from './layout.js';

export const renderPrivacyPage = ({ language, contactEmail }) => {
  const { title, introduction, sections, contact } = LOCALES[language].privacy;
  const sectionMarkup = sections.map(
    ({ heading, text }) =>
      html`<h2>${heading}</h2>
        <p>${text}</p>`,
  );
  return renderPage({
    language,
    path: '/privacy',
    title,
    content: html`<p>${introduction}</p>
      ${sectionMarkup}
      <h2>${contact}</h2>
      <p><a href="mailto:${contactEmail}">${contactEmail}</a></p>`,
  });
};
