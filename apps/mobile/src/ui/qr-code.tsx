import { lazy, Suspense, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from './tokens';

const QrSquares = lazy(() => import('./qr-squares'));
const size = 216;

export function QrCode({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ width: size, height: size, alignSelf: 'center', borderRadius: radius.m, overflow: 'hidden' }}
    >
      <Suspense>
        <QrSquares {...{ text, size }} />
      </Suspense>
    </View>
  );
}
