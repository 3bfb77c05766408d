import { TNodeChildrenRenderer, type CustomBlockRenderer, type TNode } from '@native-html/render';
import { createContext, use } from 'react';
import { Image, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { imageAttributes } from '@desk/core/rules/mail-markup';
import { paper, useShape, useUri, type Pictures } from './files/pictures';
import { Text } from '../ui/text';
import { space, useColors } from '../ui/tokens';

export const PicturesInText = createContext<Pictures | undefined>(undefined);

export const Picture: CustomBlockRenderer = ({ tnode }) => {
  const pictures = use(PicturesInText);
  const {
    src,
    alt,
    width,
    [imageAttributes.attachment]: attachmentId,
    [imageAttributes.remote]: remoteUrl,
  } = tnode.attributes;
  const loaded = useUri(pictures, () => pictures?.load({ attachmentId, remoteUrl }));
  const uri = src?.startsWith('data:') ? src : loaded.uri;
  const shape = useShape(uri);
  if (!uri)
    return alt ? (
      <Text size="small" style={{ color: tnode.styles.nativeTextFlow.color }}>
        [{alt}]
      </Text>
    ) : null;
  const size = { width: Number(width) || shape.width, maxWidth: '100%' } as const;
  const image = (
    <Image
      alt={alt}
      source={{ uri }}
      resizeMode="contain"
      resizeMethod="resize"
      style={{ width: '100%', aspectRatio: shape.width / shape.height, backgroundColor: paper }}
    />
  );
  // Inside a link, the tap belongs to the link.
  if (!attachmentId || tnode.markers.anchor) return <View style={size}>{image}</View>;
  return (
    <Pressable
      role="button"
      aria-label={`Open ${alt || 'picture'}`}
      onPress={() => pictures?.open(attachmentId)}
      style={size}
    >
      {image}
    </Pressable>
  );
};

const column = { least: 48, most: 240, perCharacter: 9 };

/** Rows of cells whose widths agree, in a strip that scrolls sideways by itself. */
export const Table: CustomBlockRenderer = ({ tnode }) => {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const rows = tnode.children.map((row) => ({ row, cells: placed(row.children) }));
  const widths: number[] = [];
  for (const { cell, start, end } of rows.flatMap(({ cells }) => cells)) {
    const wanted = Math.min(
      (lengthOf(cell) * column.perCharacter) / (end - start) + 2 * space.s,
      column.most,
    );
    for (let at = start; at < end; at += 1) widths[at] = Math.max(widths[at] ?? column.least, wanted);
  }
  return (
    <ScrollView horizontal persistentScrollbar aria-label="Table" style={{ marginBottom: space.s }}>
      <View
        role="table"
        style={[fillOf(tnode), { borderTopWidth: 1, borderLeftWidth: 1, borderColor: colors.line }]}
      >
        {rows.map(({ row, cells }, index) => (
          <View key={index} role="row" style={[fillOf(row), { flexDirection: 'row' }]}>
            {cells.map(({ cell, start, end }) => (
              <View
                key={start}
                role="cell"
                style={[
                  fillOf(cell),
                  { width: widths.slice(start, end).reduce((sum, width) => sum + width * fontScale, 0) },
                  { paddingHorizontal: space.s, paddingVertical: space.xs },
                  { borderRightWidth: 1, borderBottomWidth: 1, borderColor: colors.line },
                ]}
              >
                <TNodeChildrenRenderer tnode={cell} />
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
};

function placed(cells: readonly TNode[]): { cell: TNode; start: number; end: number }[] {
  let end = 0;
  return cells.map((cell) => ({ cell, start: end, end: (end += Number(cell.attributes.colspan) || 1) }));
}

function lengthOf(node: TNode): number {
  if (node.tagName === 'img') return (Number(node.attributes.width) || column.most) / column.perCharacter;
  return node.type === 'text'
    ? node.data.length
    : node.children.reduce((sum, child) => sum + lengthOf(child), 0);
}

function fillOf(node: TNode): { backgroundColor?: string } {
  return { backgroundColor: node.styles.nativeBlockRet.backgroundColor as string | undefined };
}
