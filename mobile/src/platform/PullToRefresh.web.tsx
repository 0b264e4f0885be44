import { useRef } from 'react';
import {
  ActivityIndicator,
  type GestureResponderEvent,
  type RefreshControlProps,
  View,
} from 'react-native';

const pullDistance = 90;

const touchY = (event: GestureResponderEvent) =>
  event.nativeEvent.changedTouches[0]?.pageY ?? 0;

/** react-native-web's RefreshControl does nothing. Like it, this wraps the scroll view. */
export function PullToRefresh({
  refreshing,
  onRefresh,
  tintColor,
  style,
  children,
}: RefreshControlProps) {
  const startY = useRef(Infinity);
  return (
    <View
      style={[{ flex: 1 }, style]}
      onTouchStart={event => {
        const scroller = (event.currentTarget as unknown as HTMLElement)
          .lastElementChild;
        startY.current = scroller?.scrollTop ? Infinity : touchY(event);
      }}
      onTouchEnd={event => {
        if (!refreshing && touchY(event) - startY.current > pullDistance)
          onRefresh?.();
      }}
    >
      {refreshing && (
        <ActivityIndicator
          aria-hidden
          color={tintColor}
          style={{ paddingTop: 16 }}
        />
      )}
      {children}
    </View>
  );
}
