import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import {
  EXPO_CLI_PATH,
  EXPO_ENVIRONMENT,
  PROJECT_DIRECTORY,
} from '../../../dev/expoCli.js';
import { previewMiddleware } from '../../../dev/previewMiddleware.js';

/** Writes a minified production bundle of dev/index.js, and its assets. */
export const buildPreview = outputDirectory =>
  promisify(execFile)(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'export:embed',
      ...['--platform', 'web', '--dev', 'false', '--minify', 'true'],
      ...['--entry-file', path.join(PROJECT_DIRECTORY, 'dev/index.js')],
      ...['--bundle-output', path.join(outputDirectory, 'index.js')],
      ...['--assets-dest', outputDirectory],
    ],
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, ...EXPO_ENVIRONMENT } },
  );

/** Builds the preview and serves it on a free loopback port. */
export const startProductionPreview = async () => {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'sowshelf-preview-'),
  );
  const removeOutput = () => rm(outputDirectory, { recursive: true });
  try {
    await buildPreview(outputDirectory);
  } catch (error) {
    await removeOutput();
    throw error;
  }
  const server = express()
    .get('/dev/index.bundle', (request, response) =>
      response.sendFile('index.js', { root: outputDirectory }),
    )
    .use(express.static(outputDirectory))
    .use(previewMiddleware)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: async () => {
      server.close();
      server.closeAllConnections();
      await removeOutput();
    },
  };
};

/** Uses the running preview at PREVIEW_URL, or else a production build. */
export const startPreview = async () =>
  process.env.PREVIEW_URL
    ? { url: new URL(process.env.PREVIEW_URL).origin, stop: async () => {} }
    : startProductionPreview();
