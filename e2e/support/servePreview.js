/** Builds the preview and serves it on a free port for the whole run. */
export default async function servePreview() {
  const { build, preview } = await import('vite');
  await build({ logLevel: 'error' });
  const server = await preview({ preview: { host: '127.0.0.1', port: 0 } });
  process.env.PREVIEW_URL = server.resolvedUrls.local[0];
  return () => server.close();
}
