import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Figures } from '@desk/core/model/report';
import { Divider, Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { measures, type Measure } from './measures';

export interface FigureRow {
  key: string;
  name: string;
  figures: Figures;
}

/** Every measure with its label: in one line where there is room, and otherwise the counts above the rest. */
export function FigureGrid({
  figures,
  wide,
  large,
}: {
  figures: Figures;
  wide: boolean;
  large?: boolean;
}): ReactNode {
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', rowGap: large ? space.l : space.s }}>
      {measures.map((measure) => (
        <View
          accessible
          key={measure.label}
          style={wide ? { flexGrow: 1 } : { width: measure.detail ? '50%' : '33.3%' }}
        >
          <Text size={large ? 'small' : 'caption'} color="muted">
            {measure.label}
          </Text>
          <Figure {...{ measure, figures, large }} />
        </View>
      ))}
    </View>
  );
}

/** A table where its columns fit, and a block for each row where they do not. */
export function FigureTable({
  heading,
  rows,
  wide,
}: {
  heading: string;
  rows: FigureRow[];
  wide: boolean;
}): ReactNode {
  if (!wide) {
    return rows.map(({ key, name, figures }) => (
      <Stack key={key} gap="s">
        <Text strong heading={3}>
          {name}
        </Text>
        <FigureGrid figures={figures} wide={false} />
        <Divider />
      </Stack>
    ));
  }
  const line = { paddingVertical: space.s, alignItems: 'flex-start' } as const;
  return (
    <View role="table" aria-label={`By ${heading.toLowerCase()}`}>
      <Inline role="row" style={line}>
        {[heading, ...measures.map(({ label }) => label)].map((label, index) => (
          <View key={label} role="columnheader" style={index === 0 ? nameCell : figureCell}>
            <Text size="small" color="muted">
              {label}
            </Text>
          </View>
        ))}
      </Inline>
      {rows.map(({ key, name, figures }) => (
        <View key={key} role="rowgroup">
          <Divider />
          <Inline role="row" style={line}>
            <View role="rowheader" style={nameCell}>
              <Text size="small" strong>
                {name}
              </Text>
            </View>
            {measures.map((measure) => (
              <View key={measure.label} role="cell" style={figureCell}>
                <Figure {...{ measure, figures }} />
              </View>
            ))}
          </Inline>
        </View>
      ))}
    </View>
  );
}

const nameCell = { flex: 1.4 };
const figureCell = { flex: 1, alignItems: 'flex-end' } as const;

function Figure({
  measure,
  figures,
  large,
}: {
  measure: Measure;
  figures: Figures;
  large?: boolean;
}): ReactNode {
  const detail = measure.detail?.(figures);
  return (
    <>
      <Text size={large ? 'display' : 'small'} style={{ fontVariant: ['tabular-nums'] }}>
        {measure.value(figures)}
      </Text>
      {detail && (
        <Text size="caption" color="muted">
          {detail}
        </Text>
      )}
    </>
  );
}
