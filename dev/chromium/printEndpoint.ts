import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import { printPdf } from './printPdf';
import { PRINT_ENDPOINT_PATH, printRequestSchema } from './printRequest';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

/** The dev server listens on the local network, and any open web page can post to it. */
function isFromLocalPreview(request: IncomingMessage): boolean {
  return (
    LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? '') &&
    request.headers['sec-fetch-site'] === 'same-origin'
  );
}

async function printRequestBody(request: IncomingMessage): Promise<Uint8Array> {
  const { html, page } = printRequestSchema.parse(await json(request));
  return printPdf(html, page);
}

/** Extends the dev server with the endpoint that the preview's printer posts its HTML to. */
export function addPrintEndpoint(metroMiddleware: Middleware): Middleware {
  return (request, response, next) => {
    if (request.method !== 'POST' || request.url !== PRINT_ENDPOINT_PATH) {
      metroMiddleware(request, response, next);
    } else if (!isFromLocalPreview(request)) {
      response.writeHead(403).end('printing is available only to the preview on localhost');
    } else {
      printRequestBody(request).then(
        (bytes) => response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(bytes),
        (error: unknown) => response.writeHead(500).end(String(error)),
      );
    }
  };
}
