import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import sirv from 'sirv';
import { nhtsaStandIn } from '../../test/nhtsa/standIn';
import { printPdf, stopPrinter } from './printPdf';

export interface Host {
  url: string;
  close(): void;
}

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

async function print(request: IncomingMessage, response: ServerResponse): Promise<void> {
  try {
    const pdf = await printPdf(await text(request));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    response.writeHead(500).end(error instanceof Error ? error.message : String(error));
  }
}

/** What the browser preview needs from this computer, on a free loopback port. */
export async function startHost(staticFolder?: string): Promise<Host> {
  // Each host has a port of its own, so what a browser keeps is never from an older build.
  const serveFile = staticFolder ? sirv(staticFolder, { maxAge: 3600, immutable: true }) : null;
  const answerAsNhtsa = nhtsaStandIn();
  const server = createServer((request, response) => {
    const { origin } = request.headers;
    if (origin && !LOOPBACK_ORIGIN.test(origin)) return response.writeHead(403).end();
    if (origin) response.setHeader('Access-Control-Allow-Origin', origin);
    if (request.method === 'POST' && request.url === '/print') return print(request, response);
    if (request.url?.startsWith('/nhtsa/')) return answerAsNhtsa(request, response);
    return serveFile ? serveFile(request, response) : response.writeHead(404).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close().closeAllConnections();
      void stopPrinter();
    },
  };
}
