import { once } from 'node:events';
import express from 'express';

const listeners = [];

afterAll(() => listeners.forEach((listener) => listener.close().closeAllConnections()));

/** Serves HTTP functions by name from this process, and returns the address before those names. */
export async function serveFunctions(functions, prefix = '') {
  const app = express().use(express.json());
  for (const [name, handler] of Object.entries(functions)) app.use(`${prefix}/${name}`, handler);
  const listener = app.listen(0, '127.0.0.1');
  listeners.push(listener);
  await once(listener, 'listening');
  return `http://127.0.0.1:${listener.address().port}${prefix}`;
}
