import { once } from 'node:events';
import { createRequire } from 'node:module';
import express from 'express';
import Metro from 'metro';
import { HOST, PORTS } from '../local.js';

const { resolve } = createRequire(import.meta.url);

const BUNDLE = '/dev/preview/main.bundle?platform=web';
const FILES = {
  '/': './index.html',
  '/icons.ttf':
    '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
  '/condensed.woff2':
    '@fontsource/roboto-condensed/files/roboto-condensed-latin-700-normal.woff2',
};

const config = await Metro.loadConfig({
  config: resolve('./metro.config.cjs'),
});
const { middleware } = await Metro.createConnectMiddleware(config);

const app = express();
for (const [route, file] of Object.entries(FILES)) {
  app.get(route, (_, response) =>
    response.sendFile(resolve(file), { dotfiles: 'allow' }),
  );
}
app.get('/app.js', (_, response) => response.redirect(BUNDLE));
app.use(middleware);

const server = app.listen(process.argv[2] ?? PORTS.preview, HOST);
await once(server, 'listening');
const url = `http://${HOST}:${server.address().port}`;

// Built once now, so that the first visit does not wait, and a fault shows here.
const firstBuild = await fetch(url + BUNDLE);
const output = await firstBuild.text();
if (!firstBuild.ok) {
  throw new Error(output);
}
console.log(`Preview at ${url}`);
