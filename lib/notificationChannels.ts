import { inBackground } from '@/lib/failures';
import { i18n } from '@/lib/i18n';
import { services } from '@/lib/services';

/** Android lists the channels by name in its settings, so they follow the app's language. */
export function startNotificationChannels(): void {
  i18n.on('languageChanged', () => {
    const names = i18n.t('notifications.channels', { returnObjects: true });
    inBackground(services().device.notifications.setChannels(names));
  });
}
