import { html } from '../src/html.js';

const VISIBLE_MESSAGE_COUNT = 20;

const renderMessage = message =>
  html`<article>
    <p class="code">${message.code}</p>
    <p>To ${message.recipient} at ${message.receivedAt.toLocaleTimeString()}</p>
    <details>
      <summary>${message.subject}</summary>
      <iframe title="HTML part" sandbox srcdoc="${message.html}"></iframe>
      <pre>${message.text}</pre>
    </details>
  </article>`;

export const renderInboxPage = messages =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>Sowshelf dev inbox</title>
        <style>
          body {
            max-width: 600px;
            margin: 24px auto;
            padding: 0 16px;
            background: #f7fae8;
            color: #1d2611;
            font:
              16px/1.5 system-ui,
              sans-serif;
          }
          article {
            margin: 12px 0;
            padding: 16px 20px;
            border-radius: 20px;
            background: #ffffff;
          }
          article p {
            margin: 0;
          }
          .code {
            color: #2b4d21;
            font-size: 32px;
            font-weight: 700;
            letter-spacing: 4px;
            user-select: all;
          }
          iframe {
            width: 100%;
            height: 500px;
            margin-top: 12px;
            border: 0;
          }
          pre {
            white-space: pre-wrap;
          }
        </style>
      </head>
      <body>
        <h1>Sowshelf dev inbox</h1>
        ${
          messages.length > 0
            ? messages.slice(0, VISIBLE_MESSAGE_COUNT).map(renderMessage)
            : html`<p>No mail yet. Ask for a code in the app.</p>`
        }
        <script>
          // Shows new mail, unless a message is open or a code is selected.
          setInterval(() => {
            if (
              !document.querySelector('[open]') &&
              getSelection().isCollapsed
            ) {
              location.reload();
            }
          }, 3000);
        </script>
      </body>
    </html>`.text;
