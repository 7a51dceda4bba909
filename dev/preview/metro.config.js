const apiProxy = require('./apiProxy');
const config = require('../metroConfig')(__dirname);
const proxy = apiProxy(`http://127.0.0.1:${process.env.PORT ?? 3000}`);

config.server.enhanceMiddleware = (metro) => (request, response, next) =>
  proxy(request, response, () => metro(request, response, next));

module.exports = config;
