import { useEffect, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { create } from 'zustand';

interface Spot {
  x: number;
  y: number;
}

/** A second tap this soon, and this near, is the rest of the first. */
const DOUBLE_TAP_MS = 500;
const REACH = 28;

const useShield = create<{ spot: Spot | null }>(() => ({ spot: null }));

/** False for the second half of a double tap. On a phone, that can be on its way before the shield is drawn. */
export function admitTap(spot: Spot, repeats: boolean): boolean {
  const last = useShield.getState().spot;
  if (last && Math.abs(spot.x - last.x) < REACH && Math.abs(spot.y - last.y) < REACH) return false;
  useShield.setState({ spot: repeats ? null : spot });
  return true;
}

const { layer } = StyleSheet.create<{ layer: ViewStyle }>({
  layer: {
    ...StyleSheet.absoluteFillObject,
    overflow: 'hidden',
    pointerEvents: 'box-none',
    // A phone would mirror the position in Arabic.
    ...(Platform.OS !== 'web' && { direction: 'ltr' }),
  },
});

/**
 * An unseen square under the finger that takes a second tap, whatever has moved there: the next line, an Undo, a
 * tab, a sheet's backdrop. The app has one, and so has each sheet and dialog, since they lie above it.
 */
export function TapShield(): ReactElement | null {
  const { spot } = useShield();
  // Counted from the drawing, so that a slow phone doesn't use the time up.
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => useShield.setState({ spot: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  if (!spot) return null;
  return (
    <View style={layer}>
      <View
        testID="tap-shield"
        onStartShouldSetResponder={() => true}
        // A browser would take the second tap to select the text beneath, or the whole page.
        className="select-none"
        style={{
          position: 'absolute',
          left: spot.x - REACH,
          top: spot.y - REACH,
          width: 2 * REACH,
          height: 2 * REACH,
        }}
      />
    </View>
  );
}
