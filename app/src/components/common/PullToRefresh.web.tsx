import { useRef, useState } from 'react';
import { ActivityIndicator, type GestureResponderEvent, ScrollView } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useWording } from '../../contexts/WordingProvider';
import type { PullToRefreshProps } from './PullToRefresh';

const TRIGGER = 48;
const RESISTANCE = 0.5;

const Well = styled.View`
  overflow: hidden;
  justify-content: center;
  background-color: ${({ theme }) => theme.band};
`;

/** React Native for Web has no RefreshControl, so this follows a finger that drags down from the top. */
export function PullToRefresh({ refreshing, onRefresh, children }: PullToRefreshProps) {
  const { t } = useWording();
  const { ink } = useTheme();
  const atTop = useRef(true);
  const origin = useRef<{ x: number; y: number } | null>(null);
  const [pulled, setPulled] = useState(0);

  function follow({ nativeEvent }: GestureResponderEvent) {
    if (!origin.current) return;
    const { pageX, pageY } = nativeEvent.touches[0];
    const down = pageY - origin.current.y;
    // A sideways drag is the chart's.
    if (Math.abs(pageX - origin.current.x) > Math.max(down, 10)) origin.current = null;
    setPulled(origin.current ? Math.min(TRIGGER, Math.max(0, down * RESISTANCE)) : 0);
  }

  return (
    <ScrollView
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => (atTop.current = nativeEvent.contentOffset.y <= 0)}
      onTouchStart={({ nativeEvent: { touches } }) => {
        origin.current = atTop.current ? { x: touches[0].pageX, y: touches[0].pageY } : null;
      }}
      onTouchMove={follow}
      onTouchCancel={() => setPulled(0)}
      onTouchEnd={() => {
        if (pulled >= TRIGGER) onRefresh();
        setPulled(0);
      }}
    >
      {(refreshing || pulled > 0) && (
        <Well style={{ height: refreshing ? TRIGGER : pulled }}>
          <ActivityIndicator color={ink.onBand} aria-label={t('state.loading')} />
        </Well>
      )}
      {children}
    </ScrollView>
  );
}
