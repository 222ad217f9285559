import { Router } from 'express';
import { normalizeEmail, redeemCode, sendCode } from '../auth/codes.js';
import { createSession } from '../auth/sessions.js';
import { resolveLanguage } from '../locales/index.js';

export const createCodeRouter = dependencies =>
  Router()
    .post('/auth/request', async ({ body, ip }, response) => {
      await sendCode(dependencies, {
        email: normalizeEmail(body.email),
        purpose: 'signIn',
        language: resolveLanguage(body.language),
        ip,
      });
      response.sendStatus(204);
    })
    .post('/auth/verify', async ({ body, ip }, response) => {
      const email = normalizeEmail(body.email);
      await redeemCode(dependencies, {
        email,
        purpose: 'signIn',
        code: body.code,
        ip,
      });
      response.json(await createSession(dependencies, email));
    });
