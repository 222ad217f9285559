import { html } from '../html.js';
import { LOCALES } from '../locales/index.js';

// Mail clients need tables and inline styles.
const renderHtml = ({ language, code, strings, validity, tagline }) =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${strings.heading}</title>
      </head>
      <body style="margin: 0; padding: 24px 12px; background: #f7fae8">
        <table
          role="presentation"
          align="center"
          width="100%"
          cellpadding="0"
          cellspacing="0"
          style="max-width: 480px; font: 16px/1.5 -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; color: #1d2611"
        >
          <tr>
            <td
              style="padding: 22px 28px; border-radius: 20px 20px 0 0; background: #2b4d21; color: #ffffff"
            >
              <div style="font-size: 24px; font-weight: 700">Sowshelf</div>
              <div style="font-size: 14px">${tagline}</div>
            </td>
          </tr>
          <tr>
            <td
              style="padding: 28px; border-radius: 0 0 20px 20px; background: #ffffff"
            >
              <h1 style="margin: 0 0 8px; font-size: 20px">
                ${strings.heading}
              </h1>
              <p style="margin: 0">${strings.instruction}</p>
              <p
                style="margin: 20px 0; padding: 16px; border-radius: 14px; background: #f0f5df; color: #2b4d21; font-size: 34px; font-weight: 700; letter-spacing: 6px; text-align: center"
              >
                ${code}
              </p>
              <p style="margin: 0 0 12px">${validity}</p>
              <p style="margin: 0; color: #5c7035; font-size: 14px">
                ${strings.unrequested}
              </p>
            </td>
          </tr>
        </table>
      </body>
    </html>`.text;

/** Returns `{subject, text, html}` for a sign-in or account-deletion code. */
export const createCodeMessage = ({ code, purpose, language }) => {
  const { tagline, mail } = LOCALES[language];
  const { validity, [purpose]: strings } = mail;
  const paragraphs = [strings.instruction, code, validity, strings.unrequested];
  return {
    subject: strings.subject(code),
    text: `${paragraphs.join('\n\n')}\n\nSowshelf\n${tagline}\n`,
    html: renderHtml({ language, code, strings, validity, tagline }),
  };
};
