import initializeCanvasKit from 'canvaskit-wasm/full';
import NativeEnvironment from 'jest-expo/src/preset/nativeEnvironment.js';

// This module is loaded outside the test sandbox, so all suites of a worker share one instance.
const canvasKitPromise = initializeCanvasKit();

/** Provides `global.CanvasKit`, the WebAssembly build of Skia that its Jest setup draws with. */
export default class CanvasKitEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
  }
}
