export const API_PORT = 3100;
export const PREVIEW_PORT = 8182;

/** With USE_DEV_SERVERS=1 the tests use a running `npm run dev` instead of building and seeding. */
export const shouldUseDevServers = process.env.USE_DEV_SERVERS === '1';

export const API_URL = `http://127.0.0.1:${shouldUseDevServers ? 3000 : API_PORT}`;
export const PREVIEW_URL = `http://localhost:${shouldUseDevServers ? 8082 : PREVIEW_PORT}`;
