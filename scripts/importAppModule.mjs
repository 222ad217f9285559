import { build } from 'esbuild';
import { PROJECT_DIRECTORY } from '../dev/expoCli.js';

/**
 * Bundles and imports the module `source`, whose imports are relative to the
 * project. Node cannot import the app's modules, as they omit file extensions.
 */
export const importAppModule = async source => {
  const { outputFiles } = await build({
    stdin: { contents: source, resolveDir: PROJECT_DIRECTORY },
    bundle: true,
    format: 'esm',
    write: false,
  });
  const base64 = Buffer.from(outputFiles[0].contents).toString('base64');
  return import(`data:text/javascript;base64,${base64}`);
};
