import { darkTheme, lightTheme } from './palette';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries({ lightTheme, darkTheme }))(
  '%s meets WCAG AA on every ground',
  (_name, { colors, tones }) => {
    const inks = [
      colors.text,
      colors.muted,
      ...Object.values(tones).map(tone => tone.color),
    ];
    const pairs = [
      ...inks.flatMap(ink =>
        [colors.page, colors.card, colors.field].map(ground => [ink, ground]),
      ),
      ...Object.values(tones).flatMap(({ color, tint, solid }) => [
        [color, tint],
        [colors.text, tint],
        [colors.onSolid, solid],
      ]),
    ];
    expect(pairs.filter(pair => !(contrast(pair) >= 4.5))).toEqual([]);
  },
);
