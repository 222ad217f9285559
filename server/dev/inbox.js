import { once } from 'node:events';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { startListener } from '../src/listener.js';
import { renderInboxPage } from './inboxPage.js';

const LOOPBACK_HOST = '127.0.0.1';
const MAX_MESSAGE_COUNT = 1000;

const parseMessage = async (stream, { envelope }) => {
  const { subject, text, html } = await simpleParser(stream);
  return {
    recipient: envelope.rcptTo[0].address,
    receivedAt: new Date(),
    code: text.match(/\b\d{6}\b/)?.[0],
    subject,
    text,
    html,
  };
};

/**
 * Starts an SMTP server that keeps messages in memory, newest first, and a web
 * page on `port` that shows them. Both listen on loopback only.
 */
export const startInbox = async port => {
  const messages = [];
  const smtpServer = new SMTPServer({
    // smtp-server's bundled certificate has expired.
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1000,
    onData: (stream, session, callback) =>
      parseMessage(stream, session).then(message => {
        messages.unshift(message);
        messages.splice(MAX_MESSAGE_COUNT);
        callback();
      }, callback),
  });
  // A client that resets its connection must not end the process.
  smtpServer.on('error', error => console.error(`Inbox: ${error.message}`));

  const app = express().get('/', (_request, response) => {
    response.send(renderInboxPage(messages));
  });
  const listener = await startListener(app, { host: LOOPBACK_HOST, port });
  await once(smtpServer.listen(0, LOOPBACK_HOST), 'listening');

  const findMessage = email =>
    messages.find(({ recipient }) => recipient === email.trim().toLowerCase());

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${smtpServer.server.address().port}`,
    inboxUrl: `http://${LOOPBACK_HOST}:${listener.port}`,
    findMessage,
    stop: () =>
      Promise.all([
        listener.stop(),
        new Promise(resolve => smtpServer.close(resolve)),
      ]),
  };
};
