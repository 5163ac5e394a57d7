import type { ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useTheme } from 'styled-components/native';

export interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh(): void;
  children: ReactNode;
}

export function PullToRefresh({ refreshing, onRefresh, children }: PullToRefreshProps) {
  const { ink } = useTheme();
  const control = (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={ink.brand}
      colors={[ink.brand]}
    />
  );
  return (
    <ScrollView keyboardShouldPersistTaps="handled" refreshControl={control}>
      {children}
    </ScrollView>
  );
}
