import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/theme-context';
import type { EventType } from '@/contracts/api.gen';

/** The dot of an event type. Each type has its own shape as well as its own colour. */
export function EventMarker({ type }: { type: EventType }): ReactElement {
  const { color } = useTheme().eventAccents[type];
  const paint = type === 'other' ? { borderColor: color } : { backgroundColor: color };
  return <View style={[styles[type], paint]} />;
}

const styles = StyleSheet.create({
  practice: { width: 7, height: 7, borderRadius: 4 },
  game: { width: 6, height: 6, margin: 1, transform: [{ rotate: '45deg' }] },
  meeting: { width: 7, height: 7, borderRadius: 1 },
  other: { width: 7, height: 7, borderRadius: 4, borderWidth: 1.5 },
});
