import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const getScriptPath = relativePath =>
  fileURLToPath(new URL(`../../${relativePath}`, import.meta.url));

/** Runs the production entry beside `server`, until the test `context` ends. */
export const startServerProcess = async (context, server, environment) => {
  const { config } = server.dependencies;
  const child = spawn(process.execPath, [getScriptPath('src/index.js')], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: config.databaseUrl,
      JWT_SECRET: config.jwtSecret,
      SMTP_URL: config.smtpUrl,
      MAIL_FROM: config.mailFrom,
      MEDIA_DIRECTORY: config.mediaDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    },
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  context.after(() => {
    child.kill('SIGKILL');
    return exitCode;
  });

  const logEntries = [];
  const port = await new Promise((resolve, reject) => {
    exitCode.then(code => reject(new Error(`The server exited with ${code}.`)));
    createInterface(child.stdout).on('line', line => {
      const entry = JSON.parse(line);
      logEntries.push(entry);
      if (entry.msg === 'Listening') {
        resolve(entry.port);
      }
    });
  });
  return { apiUrl: `http://127.0.0.1:${port}`, child, exitCode, logEntries };
};
