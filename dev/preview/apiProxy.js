const { createProxyMiddleware } = require('http-proxy-middleware');

/** Serves the API from the preview's own origin, as the server allows no other site to call it. */
module.exports = function apiProxy(target) {
  return createProxyMiddleware({
    target,
    pathFilter: (path) => /^\/(shares|s|smartfill|privacy|support)(\/|$)/.test(path),
  });
};
