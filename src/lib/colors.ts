const MIN_CONTRAST_RATIO = 4.5;

export const HEX_COLOR_PATTERN = /^#[0-9a-f]{6}$/i;

/** WCAG 2 relative luminance of "#RRGGBB". */
function computeLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

/** Whether white text meets WCAG AA on `background`. Dark text does whenever white does not. */
export function isDarkColor(background: string): boolean {
  return 1.05 / (computeLuminance(background) + 0.05) >= MIN_CONTRAST_RATIO;
}
