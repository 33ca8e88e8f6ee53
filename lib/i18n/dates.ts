import { ageText, momentText, type DateStyle } from '@/domain/i18n/dates';
import { currentTranslator } from '.';

export function formatMoment(moment: number, style: DateStyle): string {
  return momentText(currentTranslator(), moment, style);
}

export function formatAge(moment: number, now: number): string {
  return ageText(currentTranslator(), moment, now);
}
