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

/** After going back, Tab resumes at the control that led away rather than at the top of the page. */
function resumeAfterBack(): void {
  let trail: HTMLElement[] = [];
  let wentBack = false;
  addEventListener('popstate', () => (wentBack = true));
  addEventListener('focusin', ({ target }) => {
    wentBack = false;
    if (!(target instanceof HTMLElement)) return;
    trail = [...trail.filter((element) => element.isConnected && element !== target), target];
  });
  addEventListener('keydown', (event) => {
    if (!wentBack || event.key !== 'Tab' || event.target !== document.body) return;
    trail.findLast((element) => element.checkVisibility({ visibilityProperty: true }))?.focus();
    if (document.activeElement !== document.body) event.preventDefault();
  });
}

export function supportKeyboard(): void {
  // In the capture phase, since a Pressable keeps its keys from bubbling.
  addEventListener('keydown', onKey, true);
  resumeAfterBack();
}
