// A worker thread does not inherit the TypeScript loader of the main thread, so this file is JavaScript.
import { Piscina } from 'piscina';
import { register } from 'tsx/esm/api';

register();

export default (await import(Piscina.workerData)).default;
