export { PlainStack as default } from '@/components/navigation/PlainStack';

export const unstable_settings = { anchor: '(tabs)' };
