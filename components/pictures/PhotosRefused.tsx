import type { ReactElement } from 'react';

import { PermissionHint } from '@/components/device/PermissionHint';

export function PhotosRefused(): ReactElement {
  return <PermissionHint about="pictures" />;
}
