const fs = require('node:fs');
const path = require('node:path');
const express = require('express');
const { OCR_LANGUAGES } = require('./ocrLanguages');

const PAGE_DIRECTORY = path.join(__dirname, 'page');
const SAMPLE_PHOTO_DIRECTORY = path.join(__dirname, 'samplePhotos');

const getPackageDirectory = name =>
  path.dirname(require.resolve(`${name}/package.json`));

const OCR_DIRECTORIES = [
  path.join(getPackageDirectory('tesseract.js'), 'dist'),
  getPackageDirectory('tesseract.js-core'),
  ...OCR_LANGUAGES.map(language =>
    path.join(
      getPackageDirectory(`@tesseract.js-data/${language}`),
      '4.0.0_best_int',
    ),
  ),
];

/** Serves everything under /preview: the pages, sample photos and OCR files. */
const previewMiddleware = express()
  .get('/preview', (request, response) =>
    response.sendFile('frame.html', { root: PAGE_DIRECTORY }),
  )
  .get('/preview/samples', (request, response) =>
    response.json(fs.readdirSync(SAMPLE_PHOTO_DIRECTORY)),
  )
  .use('/preview/samples', express.static(SAMPLE_PHOTO_DIRECTORY))
  .use(
    '/preview/ocr',
    OCR_DIRECTORIES.map(directory => express.static(directory)),
  )
  .use('/preview', express.static(PAGE_DIRECTORY, { extensions: ['html'] }));

module.exports = { previewMiddleware, SAMPLE_PHOTO_DIRECTORY };
