import type { ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';

import { FONT_FAMILY } from '@/constants/theme';
import type { SvgElement } from '@/domain/drawing/svg-elements';

interface SvgElementListProps {
  elements: readonly SvgElement[];
  transform?: string;
}

function renderElement(element: SvgElement, index: number): ReactElement {
  if (element.kind === 'text') {
    const { x, y, fontSize, fill, text } = element;
    return (
      <Text
        key={index}
        x={x}
        y={y}
        fontSize={fontSize}
        fill={fill}
        fontFamily={FONT_FAMILY.semibold}
        textAnchor="middle"
      >
        {text}
      </Text>
    );
  }
  const { kind, ...attributes } = element;
  return (
    <Path key={index} fill="none" strokeLinecap="round" strokeLinejoin="round" {...attributes} />
  );
}

export function SvgElementList({ elements, transform }: SvgElementListProps): ReactElement {
  return <G transform={transform}>{elements.map(renderElement)}</G>;
}
