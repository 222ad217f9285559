import { createWorker, OEM, PSM } from 'tesseract.js';
import { encodeImage, loadBitmap } from '../browserFiles';
import { OCR_LANGUAGES } from '../ocrLanguages';
import { convertOcrBlocks } from './convertOcrBlocks';

// Tesseract's default, one global threshold, erases text in uneven light.
const SAUVOLA_THRESHOLDING = '2';

let workerPromise = null;

const startWorker = async () => {
  const ocrUrl = `${location.origin}/preview/ocr`;
  const worker = await createWorker(OCR_LANGUAGES, OEM.LSTM_ONLY, {
    workerPath: `${ocrUrl}/worker.min.js`,
    workerBlobURL: false,
    corePath: ocrUrl,
    langPath: ocrUrl,
    cacheMethod: 'none',
    // Without a handler, a rejected job is also thrown as an uncaught error.
    errorHandler: error => console.warn('Tesseract:', error),
  });
  await worker.setParameters({
    thresholding_method: SAUVOLA_THRESHOLDING,
    tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
  });
  return worker;
};

export const textRecognizer = {
  recognizeLines: async uri => {
    const image = await encodeImage(await loadBitmap(uri), {
      type: 'image/png',
    });
    workerPromise ??= startWorker();
    const worker = await workerPromise;
    const { data } = await worker.recognize(
      image,
      { rotateAuto: true },
      { blocks: true },
    );
    return convertOcrBlocks(data.blocks ?? []);
  },
};
