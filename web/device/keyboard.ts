/** React Native for Web draws these controls as plain elements, which a browser gives no keys. */
const PRESSED_BY: Record<string, string> = {
  Enter: '[role=link]:not(a)',
  ' ': '[role=checkbox], [role=radio], [role=switch], [role=tab]',
};

const ARROW_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

function onKey(event: KeyboardEvent): void {
  const { key, target, repeat, altKey, metaKey } = event;
  if (!(target instanceof HTMLElement) || altKey || metaKey) return;
  const [pressable, step] = [PRESSED_BY[key], ARROW_STEPS[key]];
  const group = target.closest('[role=radiogroup], [role=tablist]');

  if (pressable && target.matches(pressable)) {
    event.preventDefault();
    event.stopPropagation();
    if (!repeat) target.click();
  } else if (step && group) {
    const options = [...group.querySelectorAll<HTMLElement>('[role=radio], [role=tab]')];
    if (!options.includes(target)) return;
    event.preventDefault();
    options.at((options.indexOf(target) + step) % options.length)?.focus();
  }
}

/** After going back, the focus returns to the control that led away. */
function restoreFocusOnBack(): void {
  let trail: HTMLElement[] = [];
  addEventListener('focusin', ({ target }) => {
    const earlier = trail.filter((element) => element.isConnected && element !== target);
    if (target instanceof HTMLElement && target.matches('button, [role=link]'))
      trail = [...earlier, target];
  });
  addEventListener('popstate', () =>
    requestAnimationFrame(() => {
      if (document.activeElement !== document.body) return;
      trail.findLast(({ offsetParent }) => offsetParent)?.focus({ preventScroll: true });
    }),
  );
}

export function supportKeyboard(): void {
  // In the capture phase, since a Pressable keeps its keys from bubbling.
  addEventListener('keydown', onKey, true);
  restoreFocusOnBack();
}
