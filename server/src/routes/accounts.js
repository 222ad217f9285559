import { Router } from 'express';
import { deleteAccount } from '../auth/accounts.js';

export const createAccountRouter = dependencies =>
  Router().delete('/account', async ({ userId }, response) => {
    await deleteAccount(dependencies, userId);
    response.sendStatus(204);
  });
