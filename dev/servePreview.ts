import {runServer, type Reporter} from 'metro';
import {createMetroConfig} from './createMetroConfig';
import {serveStaticFile} from './serveStaticFile';

const HOST = '127.0.0.1';
const PORT = Number(process.env.PORT ?? 8090);
const PREVIEW_URL = `http://${HOST}:${PORT}`;
// Must equal the script URL in index.html, so that the page reuses this build.
const BUNDLE_PATH = '/dev/browser/index.bundle?platform=web';
const PROGRESS_INTERVAL_MS = 3000;

const createProgressReporter = (): Reporter => {
  let lastReportedAt = Date.now();
  return {
    update: event => {
      if (event.type === 'bundling_error') {
        console.error(event.error.message);
      } else if (
        event.type === 'bundle_transform_progressed' &&
        Date.now() - lastReportedAt >= PROGRESS_INTERVAL_MS
      ) {
        lastReportedAt = Date.now();
        console.log(
          `  ${event.transformedFileCount} of ${event.totalFileCount} modules`,
        );
      }
    },
  };
};

const servePreview = async () => {
  console.log('Bundling the preview. The first run takes about a minute.');
  await runServer(createMetroConfig(PORT, createProgressReporter()), {
    host: HOST,
    unstable_extraMiddleware: [serveStaticFile],
  });
  const response = await fetch(PREVIEW_URL + BUNDLE_PATH, {method: 'HEAD'});
  if (!response.ok) {
    throw new Error(`Bundling failed with HTTP status ${response.status}`);
  }
  console.log(`Preview ready at ${PREVIEW_URL}`);
};

servePreview().catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${PORT} is in use. Set PORT to a free port.`
      : error,
  );
  process.exit(1);
});
