import type { FastifyReply } from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";

// Nothing here upgrades requests to HTTPS, since a branch may serve its own network over plain http.
const setHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      // The QR decoder is WebAssembly.
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      // React Native for the web, the printed slips and the API reference all write inline styles.
      styleSrc: [SELF, "'unsafe-inline'"],
      // A photo is shown, and read back for upload, through a blob: or data: address.
      imgSrc: [SELF, 'blob:', 'data:'],
      connectSrc: [SELF, 'blob:', 'data:'],
      mediaSrc: [SELF, 'blob:'],
      workerSrc: [SELF, 'blob:'],
      fontSrc: [SELF, 'data:'],
      objectSrc: ["'none'"],
      baseUri: [SELF],
      formAction: [SELF],
      frameAncestors: [SELF],
    },
  },
  // Over plain http, browsers log an error for these two.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  // Expo's development server shows product photographs from another origin.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  // The branch's other hosts are not ours to decide for.
  strictTransportSecurity: { includeSubDomains: false },
});

/** Fastify's own plugin for Helmet would read the options again for every call. */
export function setSecurityHeaders(reply: FastifyReply): FastifyReply {
  setHeaders(reply.request.raw, reply.raw, (error) => {
    if (error) throw error;
  });
  return reply;
}
