import { Dimensions } from 'react-native';

import { MOST_FIXED_SCALE, mostScaleOf, typography } from '@/constants/theme';

/** A browser ignores `maxFontSizeMultiplier`, so these stand for the app's own limits. */
const MOST_SCALE = {
  ':root': Infinity,
  '[role=main] > :first-child, [role=tablist]': MOST_FIXED_SCALE,
  '[role=navigation] [role=tablist]': 1.15,
  '[aria-hidden=true]': 1,
};

function addStyles(css: string): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: css }));
}

function styleSheetFor(fontScale: number): string {
  const scales = Object.entries(MOST_SCALE).map(
    ([part, most]) => `${part} { --scale: ${Math.min(fontScale, most)} }`,
  );
  const sizes = Object.values(typography).map(
    ({ fontSize, lineHeight }) =>
      `[style*="font-size: ${fontSize}px"]:not([style*=ionicons])
      ${fontSize === typography.body.fontSize ? ', input, textarea' : ''} {
        --own-scale: min(var(--scale), ${mostScaleOf(fontSize)});
        font-size: calc(${fontSize}px * var(--own-scale)) !important;
        line-height: calc(${lineHeight}px * var(--own-scale)) !important;
      }`,
  );
  return [...scales, ...sizes].join('\n');
}

/**
 * Stands in for a phone's text size, given in percent as `localStorage['tilia:textSize']`.
 * As on a phone, icons and distances keep their size.
 */
export function applyTextSize(): void {
  const fontScale = Number(localStorage.getItem('tilia:textSize') ?? 100) / 100;
  if (fontScale === 1) return;
  addStyles(styleSheetFor(fontScale));

  const tellLayouts = () => Object.assign(Dimensions.get('window'), { fontScale });
  tellLayouts();
  Dimensions.addEventListener('change', tellLayouts);
}
