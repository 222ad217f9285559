const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The preview is required on its first request, so a release builds without dev/.
config.server.enhanceMiddleware =
  metroMiddleware => (request, response, next) =>
    request.url.startsWith('/preview')
      ? require('./dev/previewMiddleware').previewMiddleware(request, response)
      : metroMiddleware(request, response, next);

module.exports = config;
