// Stands in for Lucide's own maker of icons in the web release (see bundle-web.ts).
// That one works out every attribute of every stroke at each render, through react-native-svg.
import { createElement, type ComponentType, type SVGProps } from 'react';

interface Drawing {
  size: number;
  node: [tag: string, attributes: object][];
}

type Props = SVGProps<SVGSVGElement> & { size: number };

export default function createIcon({ size: grid, node }: Drawing): ComponentType<Props> {
  const strokes = node.map(([tag, attributes]) => createElement(tag, attributes));
  return function Glyph({ size, ...rest }) {
    return (
      <svg
        viewBox={`0 0 ${grid} ${grid}`}
        width={size}
        height={size}
        fill="none"
        stroke="currentColor"
        strokeLinecap="round"
        strokeLinejoin="round"
        {...rest}
      >
        {strokes}
      </svg>
    );
  };
}
