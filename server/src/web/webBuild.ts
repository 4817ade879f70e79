import { readFile } from 'node:fs/promises';
import { basename, extname, join } from 'node:path';
import compression from 'compression';
import express, { type RequestHandler } from 'express';
import helmet from 'helmet';

/** The app as browsers get it. */
export interface WebBuild {
  /** Serves the build's files, and passes every other request on. */
  files: RequestHandler;
  /** The HTML that starts the app. */
  page(): string | Promise<string>;
}

const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // SQLite runs as WebAssembly, and picked photos and share cards are blobs.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      // TLS ends at the operator's proxy, and a trial on a local network has none.
      upgradeInsecureRequests: null,
    },
  },
});

const FOR_GOOD = { immutable: true, maxAge: '1y' };

/** The copies that the build made. They are a fifth smaller than what there is time to make during a request. */
function brotliCopies(root: string): RequestHandler {
  const sendCopy = express.static(root, {
    ...FOR_GOOD,
    setHeaders: (res, file) =>
      res
        .type(extname(basename(file, '.br')))
        .vary('Accept-Encoding')
        .set('Content-Encoding', 'br'),
  });
  return (req, res, next) => {
    if (!req.acceptsEncodings('br')) return next();
    const { url } = req;
    req.url = `${req.path}.br`;
    sendCopy(req, res, (error) => {
      req.url = url;
      res.removeHeader('Content-Encoding');
      next(error);
    });
  };
}

/** The output of `expo export`. Files in its two folders have a hash in their names. */
export function exportedWebBuild(folder: string): WebBuild {
  const files = express.Router().use(securityHeaders, compression());
  for (const hashed of ['/_expo', '/assets']) {
    files.use(hashed, brotliCopies(join(folder, hashed)), express.static(join(folder, hashed), FOR_GOOD));
  }
  return {
    files: files.use(express.static(folder, { index: false })),
    page: () => readFile(join(folder, 'index.html'), 'utf8'),
  };
}
