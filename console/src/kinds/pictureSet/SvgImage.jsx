// An image needs the namespace, which the app's pictures omit. As an image, an SVG runs no script.
const addNamespace = (svg) =>
  svg.includes('xmlns=') ? svg : svg.replace('<svg', '<svg xmlns="http://www.w3.org/2000/svg"');

const SvgImage = ({ svg, size = 56 }) =>
  Boolean(svg) && (
    <img
      alt=""
      width={size}
      height={size}
      src={`data:image/svg+xml,${encodeURIComponent(addNamespace(svg))}`}
    />
  );

export default SvgImage;
