import { router, type Href } from 'expo-router';
import { createContext, useContext } from 'react';

/** Given to a list that stands beside its detail: the list's own path, and the one that is open. */
export const ListPaneContext = createContext<{ listPath: string; openPath: string } | null>(null);

/** Opens a row's detail. Beside the list, it takes the place of the detail that is open. */
export function useDetailLink(link: Href): { isOpen: boolean; open: () => void } {
  const pane = useContext(ListPaneContext);
  const isOpen = pane?.openPath === link;
  return {
    isOpen,
    open() {
      if (!pane || pane.openPath === pane.listPath) router.navigate(link);
      else if (!isOpen) router.replace(link);
    },
  };
}
