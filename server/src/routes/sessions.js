import { Router } from 'express';
import { refreshSession, revokeSession } from '../auth/sessions.js';

export const createSessionRouter = dependencies =>
  Router()
    .post('/auth/refresh', async ({ body }, response) => {
      response.json(await refreshSession(dependencies, body.refreshToken));
    })
    .post('/auth/logout', async ({ body }, response) => {
      await revokeSession(dependencies, body.refreshToken);
      response.sendStatus(204);
    });
