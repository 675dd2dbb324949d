const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push("wasm");

// The launcher passes in where it started the server and the mail catcher's page.
config.server.enhanceMiddleware = (metro) => (request, response, next) => {
  if (request.url === "/server-url") response.end(process.env.EVERMET_SERVER_URL);
  else if (request.url === "/mail")
    response.writeHead(302, { location: process.env.EVERMET_MAIL_URL }).end();
  else metro(request, response, next);
};

module.exports = config;
