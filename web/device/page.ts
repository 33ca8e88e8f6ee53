import { themes, type Theme } from '@/constants/theme';
import { i18n } from '@/lib/i18n';

const colorsOf = ({ background, tones, outline }: Theme): string =>
  `:root { background: ${background}; --focus: ${tones.primary.text}; --thumb: ${outline} }`;

/** What React Native's styles cannot say. */
const STYLES = `
  ${colorsOf(themes.light)}
  @media (prefers-color-scheme: dark) { ${colorsOf(themes.dark)} }
  :root { color-scheme: light dark; scrollbar-color: var(--thumb) transparent }
  * { scrollbar-width: thin }
  [role=radio], [role=checkbox], [role=switch], [role=tab] { user-select: none }
  textarea { field-sizing: content }
  /* The other tabs lie behind the open one, where the Tab key would still reach them. */
  [aria-hidden=true] [role=main] { visibility: hidden }
  /* A covered screen keeps its size, as on a phone. With rows of no height, its list would draw them all. */
  [aria-hidden=true][style*='display: none'] { display: flex !important; visibility: hidden }
  :focus-visible:not(input, textarea) { outline: 2px solid var(--focus); outline-offset: 2px }
  body[data-accepts-drop]::after {
    content: ''; position: fixed; inset: 4px; pointer-events: none;
    border: 3px dashed var(--focus); border-radius: 16px;
  }
`;

export function showUnread(count: number): void {
  const name = i18n.t('onboarding.appName');
  document.title = count > 0 ? `(${count}) ${name}` : name;
}

function canScroll(element: Element): boolean {
  const { scrollHeight, clientHeight } = element;
  return scrollHeight > clientHeight && /auto|scroll/.test(getComputedStyle(element).overflowY);
}

/** A screen scrolls inside its centred column, so the wheel would do nothing in the margins. */
function scrollFromMargins({ target, deltaY, ctrlKey: isZooming }: WheelEvent): void {
  const column = target instanceof Element && target.querySelector(':scope > [role=main]');
  if (!column || isZooming) return;
  const { left, width } = column.getBoundingClientRect();
  const scroller = document
    .elementsFromPoint(left + width / 2, innerHeight / 2)
    .findLast(canScroll);
  // A chat's list is drawn upside down.
  scroller?.scrollBy(0, deltaY * new DOMMatrix(getComputedStyle(scroller).transform).d);
}

export function preparePage(): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: STYLES }));
  i18n.on('languageChanged', (language) => (document.documentElement.lang = language));
  addEventListener('wheel', scrollFromMargins, { passive: true });
}
