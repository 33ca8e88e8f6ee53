import * as z from 'zod';

import { givesReason, reportFields, statement } from './calls';

export const reportForm = z.object(reportFields).check(givesReason);

export const statementForm = z.object({ text: statement });
