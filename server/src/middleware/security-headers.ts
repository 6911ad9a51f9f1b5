import type { RequestHandler } from 'express';
import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";
/** The app shows captured and queued media from the browser's own storage. */
const OWN_AND_LOCAL = [SELF, 'blob:', 'data:'];

export function securityHeaders(publicUrl: string): RequestHandler {
  const secure = publicUrl.startsWith('https:');
  return helmet({
    // Helmet's default policy upgrades every request to HTTPS, which breaks a server on a circuit's own network.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // React Native for Web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: OWN_AND_LOCAL,
        mediaSrc: OWN_AND_LOCAL,
        connectSrc: OWN_AND_LOCAL,
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
    strictTransportSecurity: secure && { includeSubDomains: false },
    // Over plain HTTP, browsers ignore these two and complain.
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
    xFrameOptions: { action: 'deny' },
    // These concern browsers and plug-ins that cannot run the app.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
}
