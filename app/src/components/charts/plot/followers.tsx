import type { Day } from '@consolidation/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Following, useOnDay } from './following';

export type FollowingTextProps = Following & { textOn(day: Day): string };

export type FollowingSpotProps = Following & {
  /** Where the children's top left corner goes. NaN for a day on which they are hidden. */
  placeOn(day: Day): [number, number];
  testID: string;
  children: ReactNode;
};

/** Goes inside a `Words`. */
export function FollowingText({ textOn, ...following }: FollowingTextProps): ReactNode {
  return textOn(useOnDay(following, (day) => day));
}

export function FollowingSpot({ placeOn, testID, children, ...following }: FollowingSpotProps) {
  const [translateX, translateY] = placeOn(useOnDay(following, (day) => day));
  if (Number.isNaN(translateY)) return null;
  return (
    <View
      testID={testID}
      style={{ position: 'absolute', top: 0, left: 0, transform: [{ translateX }, { translateY }] }}
    >
      {children}
    </View>
  );
}
