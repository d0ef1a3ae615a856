// Usage: node serveDirectory.mjs <directory> <port>. `expo serve` cannot be limited to loopback.
import { createServer } from 'node:http';

import serveStatic from 'serve-static';

const [directory, port] = process.argv.slice(2);
const serveFile = serveStatic(directory);

createServer((request, response) => {
  serveFile(request, response, () => response.writeHead(404).end());
}).listen(Number(port), 'localhost');
