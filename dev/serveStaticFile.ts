import {createReadStream, readdirSync} from 'node:fs';
import type {IncomingMessage, ServerResponse} from 'node:http';
import path from 'node:path';

const STATIC_DIRECTORIES = [
  ['/', 'dev/browser/public'],
  ['/', 'assets/icon'],
  ['/fonts/', 'assets/fonts'],
  ['/fonts/', 'node_modules/@ant-design/icons-react-native/fonts'],
  ['/tesseract/', 'node_modules/tesseract.js/dist'],
  ['/tesseract/', 'node_modules/tesseract.js-core'],
  ['/tesseract/', 'node_modules/@tesseract.js-data/eng/4.0.0_best_int'],
];

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.svg': 'image/svg+xml',
};

const filePathsByUrlPath = new Map(
  STATIC_DIRECTORIES.flatMap(([urlPrefix, relativeDirectory]) => {
    const directory = path.resolve(__dirname, '..', relativeDirectory);
    return readdirSync(directory).map(
      name => [urlPrefix + name, path.join(directory, name)] as const,
    );
  }),
);

/** Middleware for the preview's pages, fonts and OCR engine. */
export const serveStaticFile = (
  {url = '/'}: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) => {
  const [urlPath] = url.split('?');
  const filePath = filePathsByUrlPath.get(
    urlPath === '/' ? '/index.html' : urlPath,
  );
  if (filePath === undefined) {
    next();
    return;
  }
  response.setHeader(
    'Content-Type',
    CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
  );
  createReadStream(filePath).pipe(response);
};
