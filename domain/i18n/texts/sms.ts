import type { Texts } from '../../language';

export const sms = {
  code: {
    en: '{{code}} is your Tilia code. Do not pass it on.',
    de: '{{code}} ist Ihr Tilia-Code. Geben Sie ihn nicht weiter.',
    fr: '{{code}} est votre code Tilia. Ne le transmettez à personne.',
    it: '{{code}} è il suo codice Tilia. Non lo comunichi a nessuno.',
  },
} as const satisfies Texts;
