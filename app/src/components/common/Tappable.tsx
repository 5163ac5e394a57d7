import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_SIZE } from '../../constants/look';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. Null where the text inside already says it. */
  label: string | null;
  style?: StyleProp<ViewStyle>;
}

const TARGET = { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, justifyContent: 'center' } as const;

/** The base of every control: large enough for a thumb, named, and visibly pressed. */
export function Tappable({ label, style, disabled, ...rest }: TappableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label ?? undefined}
      disabled={disabled}
      style={({ pressed }) => [TARGET, style, { opacity: disabled ? 0.45 : pressed ? 0.6 : 1 }]}
      {...rest}
    />
  );
}
