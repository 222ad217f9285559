import { Router } from 'express';
import { pullChanges } from '../sync/pull.js';
import { pushChanges } from '../sync/push.js';

export const createSyncRouter = dependencies =>
  Router()
    .get('/sync', async ({ userId, query }, response) => {
      const since = new Date(query.since ?? 0);
      response.json(await pullChanges(dependencies, userId, since));
    })
    .post('/sync', async ({ userId, body }, response) => {
      const results = await pushChanges(dependencies, userId, body.changes);
      response.json({ results });
    });
