import { Refusal, type RefusalCode } from '@/domain/refusal';

import { createProgram } from './program';

const EXPLANATIONS: Partial<Record<RefusalCode, string>> = {
  phoneInvalid: 'That is not a mobile number.',
  nameInvalid: 'A name is written in letters.',
  required: 'A name cannot be empty.',
  tooLong: 'That name is too long.',
  notYourMunicipality: "That municipality is not in the group's region.",
};

createProgram(console.log)
  .parseAsync()
  .catch((error: Error) => {
    console.error((error instanceof Refusal && EXPLANATIONS[error.code]) || error.message);
    process.exit(1);
  });
