import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, preview } from 'vite';

/** Builds the preview for production in a temporary directory and serves it on a free port. */
export async function startPreviewServer() {
  const outDir = await mkdtemp(join(tmpdir(), 'paydial-preview-'));
  const config = {
    configFile: fileURLToPath(new URL('vite.config.mjs', import.meta.url)),
    logLevel: 'error',
    build: { outDir },
    preview: { port: 0 },
  };

  // Vite keeps an existing NODE_ENV, such as Jest's, and Jest's workers inherit a changed one.
  const originalEnvironment = process.env.NODE_ENV ?? 'development';
  process.env.NODE_ENV = 'production';
  await build(config);
  const server = await preview(config);
  process.env.NODE_ENV = originalEnvironment;

  return {
    url: `http://127.0.0.1:${server.httpServer.address().port}/`,
    async close() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
