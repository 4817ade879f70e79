import { get } from 'node:http';
import { fileURLToPath } from 'node:url';
import { exportedWebBuild, type WebBuild } from '../../server/src/web/webBuild';

/** `app` is the production entry. `dev` hands in the local ad and billing services. */
export type Entry = 'app' | 'dev';

function proxiedWebBuild(metroUrl: string): WebBuild {
  return {
    page: async () => (await fetch(metroUrl, { headers: { accept: 'text/html' } })).text(),
    files(req, res, next) {
      if (!/^\/assets|\.\w+$/.test(req.path)) return next();
      get(metroUrl + req.url, (file) => file.pipe(res.writeHead(file.statusCode!, file.headers))).on(
        'error',
        next,
      );
    },
  };
}

/** An entry's exported web build or, with WEB_DEV_URL, whatever that Metro server is serving. */
export function webBuildOf(entry: Entry): WebBuild {
  const metroUrl = process.env.WEB_DEV_URL;
  if (metroUrl) return proxiedWebBuild(metroUrl);
  return exportedWebBuild(fileURLToPath(new URL(`../../${entry}/dist`, import.meta.url)));
}
