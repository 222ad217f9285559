import nodemailer from 'nodemailer';
import { Problem } from '../problems.js';

// Short enough for the 503 to reach an app that times out after 15 s.
const CONNECT_TIMEOUT_MS = 4000;
const SOCKET_TIMEOUT_MS = 8000;

export const createMailer = ({ smtpUrl, mailFrom }) => {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      dnsTimeout: CONNECT_TIMEOUT_MS,
      connectionTimeout: CONNECT_TIMEOUT_MS,
      greetingTimeout: CONNECT_TIMEOUT_MS,
      socketTimeout: SOCKET_TIMEOUT_MS,
    },
    { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } },
  );

  /** Sends `{subject, text, html}`, or throws `mail_unavailable`. */
  const sendMessage = async (address, message) => {
    try {
      await transport.sendMail({ ...message, to: { address } });
    } catch ({ code, command, responseCode }) {
      // The mail server's reply can quote the recipient or the message.
      const cause = new Error(
        `SMTP failed: code=${code} command=${command} responseCode=${responseCode}`,
      );
      throw new Problem('mail_unavailable', { cause });
    }
  };

  return { sendMessage };
};
