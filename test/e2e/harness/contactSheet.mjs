import { readFile } from 'node:fs/promises';
import { SAFE_AREA_INSETS } from './device.mjs';

// The camera cut-out and home bar show whether content respects the safe area.
const STYLE = `
  main { display: flex; gap: 16px; width: max-content; padding: 12px;
    background: #8c8f86; font: 600 16px Roboto, sans-serif; }
  figure { margin: 0; }
  figcaption { width: 0; min-width: 100%; margin-bottom: 6px; white-space: nowrap; overflow: hidden; }
  div { position: relative; overflow: hidden; border-radius: 28px; background: #c8cad0; }
  img { display: block; width: 100%; }
  div::before, div::after { content: ''; position: absolute; left: calc(50% - 55px);
    width: 110px; border-radius: 16px; }
  div::before { top: 11px; height: ${SAFE_AREA_INSETS.top - 16}px; background: #000; }
  div::after { bottom: 8px; height: 5px; background: #777; }`;

/** Writes one image of the screenshots, a list of {name, filePath}, side by side. */
export const writeContactSheet = async (
  browser,
  { screenshots, width, height, outputPath },
) => {
  const renderFigure = async ({ name, filePath }) => `
    <figure>
      <figcaption>${name}</figcaption>
      <div style="width: ${width}px; height: ${height}px">
        <img src="data:image/png;base64,${await readFile(filePath, 'base64')}" />
      </div>
    </figure>`;
  const figures = await Promise.all(screenshots.map(renderFigure));
  const page = await browser.newPage();
  await page.setContent(
    `<style>${STYLE}</style><main>${figures.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: outputPath });
  await page.close();
};
