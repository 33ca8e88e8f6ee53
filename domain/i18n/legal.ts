/** The legal texts in order, for the app's screen and the public pages alike. */
import type { TFunction } from 'i18next';
import type { Operator } from '../deployment';

export interface Clause {
  title: string;
  text: string;
}

const RULES = ['forbidden', 'consequences', 'children', 'reporting'] as const;
const PRIVACY = ['held', 'seen', 'purpose', 'where', 'rights', 'after'] as const;

type ClauseName = (typeof RULES | typeof PRIVACY)[number] | 'withoutApp';

export function clauseOf(t: TFunction, name: ClauseName, { contact }: Operator): Clause {
  return { title: t(`legal.${name}.title`), text: t(`legal.${name}.text`, { contact }) };
}

export function operatorClause(t: TFunction, { name, contact }: Operator): Clause {
  return { title: t('legal.operator'), text: `${name}\n${contact}` };
}

export function ruleClauses(t: TFunction, operator: Operator): Clause[] {
  return RULES.map((name) => clauseOf(t, name, operator));
}

export function privacyClauses(t: TFunction, operator: Operator): Clause[] {
  return PRIVACY.map((name) => clauseOf(t, name, operator));
}
