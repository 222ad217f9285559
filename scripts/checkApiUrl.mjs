// Gradle and Xcode run this before a release build, from the project root.
import { loadProjectEnv } from '@expo/env';

// Reads the same .env files as the bundler.
loadProjectEnv(process.cwd(), { mode: 'production', silent: true });

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

if (!/^https:\/\/\S*[^\s/]$/.test(apiUrl) || !URL.canParse(apiUrl)) {
  console.error(
    `error: EXPO_PUBLIC_API_URL must be an https:// URL without a trailing slash, received "${apiUrl}". Set it in .env.production or in the environment.`,
  );
  process.exitCode = 1;
}
