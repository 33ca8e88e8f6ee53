import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { MenuAction } from '@/constants/ui';
import { MenuRow } from './MenuRow';
import { Sheet, type SheetProps } from './Sheet';

interface Props extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
  /** Stands above the actions. */
  children?: SheetProps['children'];
  actions: readonly MenuAction[];
}

/** Closes itself, then runs the chosen action. */
export function ActionSheet({ actions, children, ...sheet }: Props): ReactElement {
  return (
    <Sheet {...sheet}>
      {children}
      <Actions actions={actions} onClose={sheet.onClose} />
    </Sheet>
  );
}

function Actions({ actions, onClose }: Pick<Props, 'actions' | 'onClose'>) {
  const chosen = useRef<MenuAction>(null);

  // iOS presents no dialog or picker while a sheet is still leaving, and these rows leave with it.
  useEffect(() => () => chosen.current?.onPress(), []);

  function choose(action: MenuAction) {
    chosen.current = action;
    onClose();
  }

  return (
    <View>
      {actions.map((action) => (
        <MenuRow key={action.label} {...action} chevron={false} onPress={() => choose(action)} />
      ))}
    </View>
  );
}
