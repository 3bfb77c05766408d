import RenderHtml from '@native-html/render';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { inkStyles } from './rich-text-css';
import type { Pictures } from '../platform/files/pictures';
import { Picture, PicturesInText, Table } from '../platform/rich-text-parts';
import { radius, space, textSizes, useColors } from './tokens';

const selectable = { selectable: true };
const renderers = { img: Picture, table: Table };

/** Shows HTML that the server has sanitized, or that our own editor wrote. */
export function RichText({ html, pictures }: { html: string; pictures?: Pictures }): ReactNode {
  const colors = useColors();
  const { width } = useWindowDimensions();
  const source = useMemo(() => ({ html }), [html]);
  const styles = useMemo(() => {
    const block = { marginTop: 0, marginBottom: space.s };
    const heading = { ...block, ...textSizes.title };
    return {
      baseStyle: { ...textSizes.body, color: colors.text },
      classesStyles: inkStyles(colors),
      tagsStyles: {
        p: block,
        ul: block,
        ol: block,
        h1: heading,
        h2: heading,
        h3: heading,
        h4: block,
        a: { color: colors.accent, textDecorationColor: colors.accent },
        hr: { backgroundColor: colors.line },
        blockquote: {
          ...block,
          marginHorizontal: 0,
          paddingLeft: space.m,
          borderLeftWidth: 2,
          borderLeftColor: colors.outline,
        },
        // It may stand on a sender's own fill, so it takes an edge and no ground.
        pre: { ...block, padding: space.s, borderRadius: radius.s, borderWidth: 1, borderColor: colors.line },
      },
    };
  }, [colors]);
  return (
    <PicturesInText value={pictures}>
      <RenderHtml {...{ source, renderers }} contentWidth={width} defaultTextProps={selectable} {...styles} />
    </PicturesInText>
  );
}
