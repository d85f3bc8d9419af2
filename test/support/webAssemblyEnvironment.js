const { TestEnvironment } = require('jest-environment-node');

const SHARED_GLOBALS = {
  DataView,
  Float32Array,
  Float64Array,
  Int8Array,
  Int16Array,
  Int32Array,
  Uint8ClampedArray,
  Uint16Array,
  Uint32Array,
  WebAssembly,
};

/** WebAssembly libraries check their input with instanceof, so the sandbox uses the host's constructors. */
module.exports = class WebAssemblyEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    Object.assign(this.global, SHARED_GLOBALS);
  }
};
