import { existsSync } from 'node:fs';

import { startStaticServer } from '../../scripts/static-server';

export default async function serveWebExport() {
  if (!existsSync('dist/index.html')) {
    throw new Error('dist/index.html is missing. Run "npm run build:web" first.');
  }
  const server = await startStaticServer('dist');
  process.env.APP_ORIGIN = server.origin;
  return server.close;
}
