import { DOMParser, XMLSerializer } from '@xmldom/xmldom';

export const parseSvg = (source) => new DOMParser().parseFromString(source.trim(), 'image/svg+xml');

/** Drops the namespace and the ids, which react-native-svg does not need. */
export const serialiseSvg = (node) =>
  new XMLSerializer().serializeToString(node).replace(/ (xmlns|id)="[^"]*"/g, '');

/** Returns the element's ancestors below the root, innermost first. */
export const listAncestors = ({ parentNode }) =>
  parentNode.tagName === 'svg' ? [] : [parentNode, ...listAncestors(parentNode)];

const POINT_TRANSFORMS = {
  translate: ([x, y], [offsetX, offsetY = 0]) => [x + offsetX, y + offsetY],
  scale: ([x, y], [scaleX, scaleY = scaleX]) => [x * scaleX, y * scaleY],
  rotate: ([x, y], [degrees, centreX = 0, centreY = 0]) => {
    const radians = (degrees * Math.PI) / 180;
    const [relativeX, relativeY] = [x - centreX, y - centreY];
    return [
      centreX + relativeX * Math.cos(radians) - relativeY * Math.sin(radians),
      centreY + relativeX * Math.sin(radians) + relativeY * Math.cos(radians),
    ];
  },
};

/** Returns the element's origin in the coordinates of the root's viewBox. */
export const calculateOrigin = (element) =>
  listAncestors(element)
    .flatMap((ancestor) =>
      [...(ancestor.getAttribute('transform') ?? '').matchAll(/(\w+)\(([^)]*)\)/g)].reverse(),
    )
    .reduce(
      (point, [, name, values]) => POINT_TRANSFORMS[name](point, values.split(' ').map(Number)),
      [0, 0],
    );
