import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Modal } from '../platform/modal';
import { IconButton } from './button';
import { Inline } from './layout';
import { Text } from './text';
import { radius, space, useColors, useIsDesktop } from './tokens';

interface Props {
  title: string;
  onClose: () => void;
  /** For rows that run from edge to edge. */
  flush?: boolean;
  /** Keeps its height while the content changes, as search results do. */
  tall?: boolean;
  /** For two columns on a desktop. */
  wide?: boolean;
  /** On the web, once it has gone and has given the focus back. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** A bottom sheet on phones and a dialog on desktops. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, flush, tall, wide, onDismiss, children }: Props): ReactNode {
  const colors = useColors();
  const desktop = useIsDesktop();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          paddingTop: insets.top + space.xl,
          alignItems: 'center',
          justifyContent: desktop ? 'center' : 'flex-end',
        }}
      >
        <View
          style={[
            {
              zIndex: 1,
              width: '100%',
              maxWidth: desktop && !wide ? 480 : 640,
              maxHeight: desktop ? '85%' : '100%',
            },
            {
              backgroundColor: colors.raised,
              borderRadius: radius.l,
              paddingBottom: insets.bottom,
              overflow: 'hidden',
            },
            !desktop && { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
            tall && { height: desktop ? 600 : '100%' },
          ]}
        >
          <Inline style={{ padding: space.s, paddingLeft: space.l }}>
            <Text size="title" heading={2} style={{ flex: 1 }}>
              {title}
            </Text>
            <IconButton label="Close" icon={X} onPress={onClose} />
          </Inline>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={
              flush ? { paddingBottom: space.s } : { padding: space.l, paddingTop: space.xs, gap: space.l }
            }
          >
            {children}
          </ScrollView>
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}
