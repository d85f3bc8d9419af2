const fs = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const ROOT_DIRECTORY = path.dirname(__dirname);
const WASM_DIRECTORY = path.join(__dirname, 'public/wasm');

/** The preview fetches these by URL, and Expo serves and exports everything in public/. */
const WASM_FILES = [
  '@litertjs/core/wasm/litert_wasm_internal.js',
  '@litertjs/core/wasm/litert_wasm_internal.wasm',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'sql.js/dist/sql-wasm-browser.wasm',
];

for (const file of WASM_FILES) {
  fs.cpSync(path.join(ROOT_DIRECTORY, 'node_modules', file), path.join(WASM_DIRECTORY, path.basename(file)));
}

const config = getDefaultConfig(__dirname);

config.watchFolders = [ROOT_DIRECTORY];
config.resolver.assetExts.push('tflite');

module.exports = config;
