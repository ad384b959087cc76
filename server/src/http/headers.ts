import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const SELF = "'self'";
const NONE = "'none'";

export async function addSecurityHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [NONE],
        scriptSrc: [SELF],
        // A large table's workbook is zipped in a worker that the page's own script makes.
        workerSrc: [SELF, 'blob:'],
        // React Native for Web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        fontSrc: [SELF],
        manifestSrc: [SELF],
        // A picked photo or file is read back from a blob or data address before it is uploaded.
        imgSrc: [SELF, 'blob:', 'data:'],
        connectSrc: [SELF, 'blob:', 'data:'],
        baseUri: [NONE],
        formAction: [NONE],
        frameAncestors: [NONE],
        objectSrc: [NONE],
      },
    },
    xFrameOptions: { action: 'deny' },
  });
}
