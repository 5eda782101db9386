import {viteConfig, type PreviewOptions} from './viteConfig';

export interface Preview {
  stop(): Promise<void>;
}

export async function startPreview(options: PreviewOptions): Promise<Preview> {
  // Vite is an ES module, and this file runs as CommonJS.
  const {createServer} = await import('vite');
  const server = await createServer(viteConfig(options));
  await server.listen();
  return {stop: () => server.close()};
}
