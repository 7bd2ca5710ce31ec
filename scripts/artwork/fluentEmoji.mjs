import { createRequire } from 'node:module';

const { icons, aliases } = createRequire(import.meta.url)(
  '@iconify-json/fluent-emoji-flat/icons.json',
);

/** Returns the SVG of a Fluent Emoji Flat picture, such as `red-apple`. */
export const getEmojiSvg = (name) => {
  const icon = icons[aliases[name]?.parent ?? name];
  if (!icon) {
    const similarNames = Object.keys(icons)
      .filter((candidate) => name.split('-').some((word) => candidate.includes(word)))
      .slice(0, 12);
    throw new Error(`name=${name} is not in Fluent Emoji Flat; similar: ${similarNames.join(' ')}`);
  }
  return `<svg viewBox="0 0 32 32">${icon.body}</svg>`;
};
