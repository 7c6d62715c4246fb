import { startPreviewServer } from '@/scripts/preview-server';

/** Workers load playwright.config.ts again, and read PREVIEW_URL there. */
export default async function setUpPreviewServer() {
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
