import { radius, sizes, spacing, themes, type Theme } from '../../constants/theme';
import { leaf } from './leaf';

const colorsOf = ({ background, card, border, text }: Theme): string =>
  `#frame { background: ${background}; color: ${text} }
  #frame div { background: ${card}; border: 1px solid ${border} }`;

/** What a browser shows while the app's script is on its way. The app's first screen replaces it. */
export const FRAME = `<style>
  ${colorsOf(themes.light)}
  @media (prefers-color-scheme: dark) { ${colorsOf(themes.dark)} }
  body { margin: 0 }
  #frame { flex: 1; padding: 0 ${spacing.md}px; font: 700 24px -apple-system, 'Segoe UI', Roboto, Arial, sans-serif }
  #frame > * { max-width: ${sizes.column}px; margin: ${spacing.md}px auto }
  #frame p { display: flex; align-items: center; gap: ${spacing.sm}px }
  #frame svg { width: 44px; border-radius: ${radius.md}px; background: ${themes.light.primary} }
  #frame div { height: 200px; border-radius: ${radius.lg}px }
</style>
<div id="frame" role="progressbar" aria-label="Tilia">
  <p><svg viewBox="0 0 100 100">${leaf('#fff', 0.7)}</svg>Tilia</p>
  ${'<div></div>'.repeat(3)}
</div>`;
