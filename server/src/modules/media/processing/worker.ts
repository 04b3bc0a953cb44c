// Entry point of the worker threads. The pool calls these exports by name.
export { cutClip } from './cut.js';
export { probeFile } from './probe.js';
