import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { GlyphName } from './Glyph';
import { ItemRow } from './rows';
import { Tappable } from './Tappable';

interface SwitchRowProps {
  glyph: GlyphName;
  title: string;
  detail?: string;
  on: boolean;
  disabled?: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch: the platform's own is too small a target on the web. */
export function SwitchRow({ on, disabled, onChange, ...row }: SwitchRowProps) {
  const { ink, inputBorder, card } = useTheme();
  const track = (
    <View
      style={{
        width: 46,
        padding: 3,
        borderRadius: 14,
        backgroundColor: on ? ink.brand : inputBorder,
        alignItems: on ? 'flex-end' : 'flex-start',
      }}
    >
      <View style={{ width: 22, height: 22, borderRadius: 11, backgroundColor: card }} />
    </View>
  );
  return (
    <Tappable role="switch" label={null} aria-checked={on} disabled={disabled} onPress={() => onChange(!on)}>
      <ItemRow {...row} control={track} />
    </Tappable>
  );
}
