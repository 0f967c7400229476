import type { Failures } from './failures';

// The development entry point sets these for end-to-end tests, the benchmark and the debugger console.
declare global {
  var stoptimeFailures: Failures;
  /** Resolves once the page can close without losing a write. */
  var stoptimeWaitForWrites: () => Promise<void>;
}
