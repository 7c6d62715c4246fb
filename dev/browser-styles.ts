const SCALED_PROPERTIES = ['font-size', 'line-height'];

/** Imitates the system text size setting by scaling the text rules of the page's style sheets. */
export function applyBrowserFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
    for (const property of SCALED_PROPERTIES) {
      const value = style.getPropertyValue(property);
      if (value.endsWith('px')) style.setProperty(property, `${parseFloat(value) * fontScale}px`);
    }
  }
}

/**
 * Keeps covered screens laid out, as the native stack does. The web stack sets display: none on
 * them, where FlashList measures every row as 0 high and mounts the whole list.
 */
export function retainCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }`;
  document.head.append(style);
}
