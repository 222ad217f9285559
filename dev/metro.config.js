const baseConfig = require('../metro.config');
const { createPreviewMiddleware } = require('./previewMiddleware');

const previewMiddleware = createPreviewMiddleware();

module.exports = {
  ...baseConfig,
  server: {
    ...baseConfig.server,
    enhanceMiddleware: metroMiddleware => (request, response, next) =>
      request.url.startsWith('/preview')
        ? previewMiddleware(request, response)
        : metroMiddleware(request, response, next),
  },
};
