import { createProgram } from './program';

createProgram(console.log)
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
