import { Router } from 'express';
import { readPhoto, storePhoto } from '../media/photos.js';

export const createMediaRouter = dependencies =>
  Router()
    .put('/media/:key', async ({ userId, params, body }, response) => {
      await storePhoto(dependencies, {
        userId,
        key: params.key,
        bytes: body ?? Buffer.alloc(0),
      });
      response.sendStatus(204);
    })
    .get('/media/:key', async ({ userId, params, query }, response) => {
      const bytes = await readPhoto(dependencies, {
        userId,
        key: params.key,
        size: query.size === 'thumbnail' ? 'thumbnail' : 'full',
      });
      response.type('jpeg').send(bytes);
    });
