import type { RequestListener } from 'node:http';

// UNBUILT
export function nhtsaStandIn(): RequestListener {
  return (_request, response) => response.writeHead(404).end();
}
