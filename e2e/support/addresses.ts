export const PORTS = { app: 18081, devServer: 18787, relay: 18788, upstream: 18789 };

export const APP_URL = process.env.APP_URL ?? `http://localhost:${PORTS.app}`;
export const API_URL = `http://localhost:${process.env.APP_URL ? 8787 : PORTS.devServer}`;
