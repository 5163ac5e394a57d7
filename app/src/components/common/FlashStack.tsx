import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { GAP } from '../../constants/look';
import { useWording } from '../../contexts/WordingProvider';
import { signal, useSignal } from '../../utils/signal';
import { GlyphButton } from './ActionButton';
import { Glyph } from './Glyph';
import { Column, Fill, Panel } from './layout';
import { Words } from './Words';

// A notice is shown once only, so it stays until it is dismissed.
const KINDS = {
  done: { glyph: 'checkmark-circle', ink: 'gain', lastsMs: 2_500 },
  failure: { glyph: 'alert-circle', ink: 'loss', lastsMs: 6_000 },
  notice: { glyph: 'notifications', ink: 'brand', lastsMs: null },
} as const;

interface Flash {
  text: string;
  kind: keyof typeof KINDS;
}

const shown = signal<Flash[]>([]);

const dismiss = (gone: Flash) => shown.set(shown.get().filter((each) => each !== gone));

/** Shows a short message at the top of whichever screen is open. */
export function flash(text: string, kind: Flash['kind'] = 'done'): void {
  const message = { text, kind };
  const { lastsMs } = KINDS[kind];
  shown.set([...shown.get().filter((each) => each.text !== text), message]);
  AccessibilityInfo.announceForAccessibility(text);
  if (lastsMs) setTimeout(() => dismiss(message), lastsMs);
}

const Layer = styled(Column)<{ $top: number }>`
  position: absolute;
  top: ${({ $top }) => $top + GAP.sm}px;
  max-width: 420px;
  padding: 0px 64px 0px ${GAP.md}px;
  pointer-events: box-none;
`;

const Bubble = styled(Panel)`
  flex-direction: row;
  align-items: center;
  padding: 0px 0px 0px 12px;
`;

export function FlashStack() {
  const { t } = useWording();
  const { top } = useSafeAreaInsets();
  const messages = useSignal(shown);
  // This unmounts at sign-out, and a notice may name an amount.
  useEffect(() => () => shown.set([]), []);
  return (
    <Layer $gap="sm" $top={top}>
      {messages.map((message) => (
        <Bubble raised $gap="sm" key={message.text}>
          <Glyph name={KINDS[message.kind].glyph} ink={KINDS[message.kind].ink} />
          <Fill style={{ paddingVertical: GAP.sm }}>
            <Words role="alert" weight="medium">
              {message.text}
            </Words>
          </Fill>
          <GlyphButton glyph="close" label={t('action.dismiss')} onPress={() => dismiss(message)} />
        </Bubble>
      ))}
    </Layer>
  );
}
