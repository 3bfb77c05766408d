import { createContext, use, type CSSProperties, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import type { WordsProps } from './plain';

// React Native's own View and Text each run a dozen hooks for touches and measuring, and each is a
// layer that the browser paints apart. A screen has hundreds that only lay out or show words.

/** On the web, StyleSheet is also the function that turns styles into classes and inline rules. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

const reset = { margin: 0, minWidth: 0, border: '0 solid black', boxSizing: 'border-box' };

// A name that ends in $raw becomes one class, which any other style overrides.
const rules: Record<string, object> = {
  box$raw: {
    ...reset,
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    minHeight: 0,
  },
  words$raw: {
    ...reset,
    display: 'inline',
    font: '14px System',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
  cut: { maxWidth: '100%', minHeight: 0, overflow: 'clip', textOverflow: 'ellipsis' },
  oneLine: { whiteSpace: 'nowrap', wordWrap: 'normal' },
  lines: { display: '-webkit-box', WebkitBoxOrient: 'vertical' },
  selectable: { userSelect: 'text' },
};
const base = StyleSheet.create(rules as Record<string, ViewStyle>);

export function Box({ style, children, ...rest }: ViewProps): ReactNode {
  if (Object.keys(rest).length > 0) return <View {...{ style, children, ...rest }} />;
  const [className, inline] = resolve([base.box$raw, style]);
  return (
    <div className={className} style={inline ?? undefined}>
      {children}
    </div>
  );
}

const WithinWords = createContext(false);

export function Words({ style, children, numberOfLines = 0, selectable, ...props }: WordsProps): ReactNode {
  const nested = use(WithinWords);
  const level = props['aria-level'];
  const Tag = level ? (`h${level}` as const) : nested ? 'span' : 'div';
  const [className, inline] = resolve([
    !nested && base.words$raw,
    numberOfLines > 0 && base.cut,
    numberOfLines === 1 && base.oneLine,
    numberOfLines > 1 && [base.lines, { WebkitLineClamp: numberOfLines }],
    selectable && base.selectable,
    style,
  ]);
  return (
    <Tag
      id={props.id}
      role={props.role}
      aria-level={level}
      aria-hidden={props['aria-hidden']}
      dir={nested ? undefined : 'auto'}
      className={className}
      style={inline ?? undefined}
    >
      {typeof children === 'object' ? <WithinWords value>{children}</WithinWords> : children}
    </Tag>
  );
}
