const { TestEnvironment } = require('jest-environment-node');
const wasmLoaders = require('../node/wasmLoaders');

const DEFAULT_TIME_ZONE = 'Europe/London';

/** Tests see only a copy of `process.env`, so the zone must be set from outside the sandbox. */
function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

module.exports = class AppEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    // WebAssembly modules check their arguments with `instanceof`, so both realms share one class.
    Object.assign(this.global, { Uint8Array, wasmLoaders, setTimeZone });
    setTimeZone(DEFAULT_TIME_ZONE);
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setTimeZone(DEFAULT_TIME_ZONE);
  }
};
