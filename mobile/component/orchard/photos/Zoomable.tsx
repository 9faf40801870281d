import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 3;

/** Pinch or double-tap to magnify, and drag to look around. */
export function Zoomable({ children }: { children: ReactNode }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  const show = (scale: number, x: number, y: number) => {
    'worklet';
    const [spareX, spareY] = [((scale - 1) * width) / 2, ((scale - 1) * height) / 2];
    view.set({ scale, x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) });
  };

  /** What lies under the fingers stays there. */
  const zoomAt = (wanted: number, left: number, top: number) => {
    'worklet';
    const { scale, x, y } = view.get();
    const next = clamp(wanted, 1, MAX_SCALE);
    const growth = next / scale - 1;
    show(next, x + (x + width / 2 - left) * growth, y + (y + height / 2 - top) * growth);
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoomAt(view.get().scale * scaleChange, focalX, focalY);
    },
  });
  const drag = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = view.get();
      show(scale, x + changeX, y + changeY);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      'worklet';
      zoomAt(view.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y);
    },
  });
  const gestures = useSimultaneousGestures(pinch, drag, doubleTap);

  const magnified = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gestures}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, magnified]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
