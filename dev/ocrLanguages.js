module.exports = { OCR_LANGUAGES: ['eng', 'nld', 'deu', 'fra'] };
