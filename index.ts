import { KeyboardMeter } from '@/components/device/KeyboardMeter';
import { MomentPicker } from '@/components/device/MomentPicker';
import { functionsOrigin } from '@/domain/deployment';
import { connectBackend, sessionIn } from '@/lib/api/backend';
import { startDiagnostics } from '@/lib/device/diagnostics';
import { notifications } from '@/lib/device/notifications';
import { phone } from '@/lib/device/phone';
import { secrets } from '@/lib/device/secrets';
import { bundledTexts } from '@/lib/i18n/bundled';
import { firebaseSettings, operatorSettings, sentryAddress } from '@/lib/settings';
import { startApp } from '@/startApp';

// Tilia ships no vendor for pictures or push. Hand yours in here, as `media` and `push`;
// domain/services.ts says what each has to do.
startApp({
  reportFault: startDiagnostics(sentryAddress()),
  backend: connectBackend(firebaseSettings(), sessionIn(secrets)),
  functionsOrigin: functionsOrigin(firebaseSettings().projectId),
  textsIn: bundledTexts,
  operator: operatorSettings(),
  device: { ...phone, notifications, MomentPicker, KeyboardMeter },
});
