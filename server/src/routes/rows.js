import { Router } from 'express';
import { Problem } from '../problems.js';
import { pushChanges } from '../sync/push.js';

const PATH_BY_TYPE = {
  packet: '/packets/:id',
  plan: '/plans/:id',
  settings: '/settings',
};

/** PUT and DELETE for packets, plans and settings, each a batch of one. */
export const createRowRouter = dependencies => {
  const createHandler =
    (type, operation) =>
    async ({ userId, params, body }, response) => {
      const row = operation === 'put' ? body : undefined;
      const [result] = await pushChanges(dependencies, userId, [
        { type, id: params.id, operation, row },
      ]);
      if (result.code) {
        throw new Problem(result.code, { fields: result.fields });
      }
      response.status(result.status).send(result.row);
    };

  const router = Router();
  for (const [type, path] of Object.entries(PATH_BY_TYPE)) {
    router.put(path, createHandler(type, 'put'));
    router.delete(path, createHandler(type, 'delete'));
  }
  return router;
};
