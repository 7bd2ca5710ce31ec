import { calculateOrigin, listAncestors, parseSvg, serialiseSvg } from './svgDocument.mjs';

const SHAPE_TAGS = ['path', 'circle', 'ellipse', 'rect'];
const FEATHER_COLOR = '#2D4769';
const LASH_COLOR = '#D1E3F1';

// The wing that moves in each pose. A wing that holds something stays still.
const MOVING_WINGS = {
  cheer: ['wing-left', 'wing-right'],
  download: ['wing-left', 'wing-right'],
  empty: ['wing-left'],
  error: ['wing-left'],
  idle: ['wing-right'],
  listening: ['wing-left'],
  mail: ['wing-left'],
  speaking: ['wing-left'],
  streak: ['wing-left'],
  trophy: ['wing-left'],
  wave: ['wing-right'],
  writing: ['wing-left'],
};

const BLINKING_POSES = [
  'download',
  'empty',
  'idle',
  'mail',
  'offline',
  'sad',
  'streak',
  'teacher',
  'wave',
  'writing',
];

const listElements = (node, tagName) => Array.from(node.getElementsByTagName(tagName));

const listShapes = (document) =>
  listElements(document, '*').filter(({ tagName }) => SHAPE_TAGS.includes(tagName));

const buildEyelid = (eye) => {
  const [x, y, radiusX, radiusY] = ['cx', 'cy', 'rx', 'ry'].map((name) =>
    Number(eye.getAttribute(name)),
  );
  const lid = `<ellipse cx="${x}" cy="${y}" rx="${radiusX + 1}" ry="${radiusY + 1}" fill="${FEATHER_COLOR}"/>`;
  const lash = `<path d="M${x - 11} ${y + 2}q11 10 22 0" fill="none" stroke="${LASH_COLOR}" stroke-width="4.5" stroke-linecap="round"/>`;
  return lid + lash;
};

const addEyelids = (document) => {
  const eyes = document.getElementById('eyes');
  const markup = listElements(eyes, 'ellipse').map(buildEyelid).join('');
  const eyelids = parseSvg(`<g id="eyelids">${markup}</g>`).documentElement;
  eyes.appendChild(document.importNode(eyelids, true));
};

/** Returns the markup of the shapes at `shapeIndexes`, inside the groups that position them. */
const extractShapes = (document, shapeIndexes) => {
  const root = document.documentElement.cloneNode(true);
  const removeNode = (node) => node.parentNode.removeChild(node);
  listShapes(root)
    .filter((_, index) => !shapeIndexes.includes(index))
    .forEach(removeNode);
  listElements(root, 'g')
    .filter((group) => listShapes(group).length === 0)
    .forEach(removeNode);
  return Array.from(root.childNodes).map(serialiseSvg).join('');
};

/**
 * Splits a pose into layers in paint order, so that each moving part is a view of its own. A
 * layer's `part` is `eyelids`, `wing-left`, `wing-right` or absent. A wing's `pivot` is in percent.
 */
export const buildMascotLayers = (source, pose) => {
  const document = parseSvg(source);
  const viewBox = document.documentElement.getAttribute('viewBox');
  const [left, top, width, height] = viewBox.split(' ').map(Number);
  if (BLINKING_POSES.includes(pose)) addEyelids(document);
  const movingParts = ['eyelids', ...(MOVING_WINGS[pose] ?? [])];

  const layers = [];
  listShapes(document).forEach((shape, index) => {
    const part = listAncestors(shape)
      .map((group) => group.getAttribute('id'))
      .find((id) => movingParts.includes(id));
    if (layers.length === 0 || layers.at(-1).part !== part) layers.push({ part, shapeIndexes: [] });
    layers.at(-1).shapeIndexes.push(index);
  });

  const calculatePivot = (part) => {
    const [x, y] = calculateOrigin(document.getElementById(part));
    return [(x - left) / width, (y - top) / height].map((value) => Math.round(value * 100));
  };

  return {
    viewBox,
    aspectRatio: width / height,
    hasBackground: Boolean(document.getElementById('background')),
    layers: layers.map(({ part, shapeIndexes }) => ({
      part,
      pivot: part?.startsWith('wing') ? calculatePivot(part) : undefined,
      markup: extractShapes(document, shapeIndexes),
    })),
  };
};
