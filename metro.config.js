const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Babel converts the imports, as in React Native's own configuration. Expo's
// conversion adds a getter for each export, about 0.2 MB of bytecode in all.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

// The preview is required on its first request, so a release builds without dev/.
config.server.enhanceMiddleware =
  metroMiddleware => (request, response, next) =>
    request.url.startsWith('/preview')
      ? require('./dev/previewMiddleware').previewMiddleware(request, response)
      : metroMiddleware(request, response, next);

module.exports = config;
