import type * as WasmLoaders from '../node/wasmLoaders';

// Set by environment.js.
declare global {
  const wasmLoaders: typeof WasmLoaders;
  /** Changes the local time zone until the current test ends. */
  function setTimeZone(timeZone: string): void;
}
