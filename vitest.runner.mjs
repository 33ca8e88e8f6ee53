import path from 'node:path';
import { TestRunner } from 'vitest';

/** The tests' helpers register hooks when they load, and the app keeps its state in modules. */
const LOADED_FOR_EACH_FILE = /^(test|lib)\b/;

const settings = { ...process.env };

// Firestore's SDK takes the stack of an empty error at each request. Mapping those to the source
// would cost a tenth of the run.
const mapToSource = Error.prepareStackTrace;
Error.prepareStackTrace = (error, frames) =>
  error.message ? mapToSource(error, frames) : [error, ...frames].join('\n    at ');

/**
 * A worker loads the libraries, `domain/` and the server once, so they stay compiled and optimised
 * from one test file to the next. This gives each file a fresh start in all else.
 */
export default class extends TestRunner {
  onBeforeCollect() {
    for (const name of Object.keys(process.env)) delete process.env[name];
    Object.assign(process.env, settings);

    const modules = this.moduleRunner.evaluatedModules;
    for (const module of modules.idToModuleMap.values()) {
      const file = path.relative(this.config.root, module.file);
      if (LOADED_FOR_EACH_FILE.test(file)) modules.invalidateModule(module);
    }
  }
}
