import { Router } from 'express';

export const createHealthRouter = ({ database }) =>
  Router().get('/health', async (_request, response) => {
    await database.raw('SELECT 1');
    response.sendStatus(204);
  });
