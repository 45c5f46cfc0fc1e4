import initializeCanvasKit from 'canvaskit-wasm/full';
import NativeEnvironment from 'jest-expo/src/preset/nativeEnvironment.js';

// This module is loaded outside the test sandbox, so all suites of a worker share one instance.
const canvasKitPromise = initializeCanvasKit();

export default class AppEnvironment extends NativeEnvironment {
  #haveTestsFinished = false;

  async setup() {
    await super.setup();
    // Skia's Jest setup draws with this WebAssembly build.
    this.global.CanvasKit = await canvasKitPromise;
    this.global.setTimeout = this.#limitToTests(setTimeout, clearTimeout);
    this.global.setInterval = this.#limitToTests(setInterval, clearInterval);
    this.global.setImmediate = this.#limitToTests(setImmediate, clearImmediate);
  }

  handleTestEvent({ name }) {
    if (name === 'run_finish') this.#haveTestsFinished = true;
  }

  /**
   * Wraps `setTimer` so that no callback runs after the file's last test. Jest would fail the whole
   * run if one read a lazy export of react-native, or was an animation frame.
   */
  #limitToTests(setTimer, clearTimer) {
    return (callback, ...timerArguments) => {
      const timer = setTimer(
        (...args) => (this.#haveTestsFinished ? clearTimer(timer) : callback(...args)),
        ...timerArguments,
      );
      return timer;
    };
  }
}
