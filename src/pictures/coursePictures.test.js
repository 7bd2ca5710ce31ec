import { render, screen } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';

import Picture from '../ui/Picture';

const SHAPE_PATTERN = /<(path|circle|ellipse|rect)\b/g;
const NATIVE_SHAPE_PATTERN = /"RNSVG(Path|Circle|Ellipse|Rect)"/g;

test.each(readdirSync('content/pictures'))(
  'react-native-svg draws every shape of %s',
  (fileName) => {
    const svgs = JSON.parse(readFileSync(`content/pictures/${fileName}`, 'utf8')).words.map(
      ({ svg }) => svg,
    );

    render(
      <>
        {svgs.map((svg, index) => (
          <Picture key={index} picture={svg} />
        ))}
      </>,
    );

    expect(JSON.stringify(screen.toJSON()).match(NATIVE_SHAPE_PATTERN)).toHaveLength(
      svgs.join('').match(SHAPE_PATTERN).length,
    );
  },
);
