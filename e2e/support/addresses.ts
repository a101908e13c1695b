export const API_URL = `http://127.0.0.1:${process.env.PORT ?? 3001}`;
export const CONSOLE_URL = `http://127.0.0.1:${process.env.DEV_CONSOLE_PORT ?? 4011}`;
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? 'http://localhost:8091';
