// Tesseract prefers the first language, and English drops accents.
module.exports = { OCR_LANGUAGES: ['deu', 'fra', 'nld', 'eng'] };
