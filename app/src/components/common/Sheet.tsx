import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { CORNER, GAP } from '../../constants/look';
import { useWording } from '../../contexts/WordingProvider';
import { GlyphButton } from './ActionButton';
import { Fill, Row } from './layout';
import { Heading } from './Words';

const Scrim = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${({ theme }) => theme.scrim};
`;

const Outside = styled(Pressable)`
  flex-grow: 1;
  min-height: 72px;
`;

const Surface = styled.View<{ $inset: number }>`
  flex-shrink: 1;
  width: 100%;
  max-width: 560px;
  align-self: center;
  padding-bottom: ${({ $inset }) => $inset}px;
  border-top-left-radius: ${CORNER.dialog}px;
  border-top-right-radius: ${CORNER.dialog}px;
  background-color: ${({ theme }) => theme.card};
`;

const Top = styled(Row)`
  padding: ${GAP.sm}px ${GAP.sm}px ${GAP.xs}px ${GAP.md}px;
`;

export const SHEET_CONTENT = { padding: GAP.md, paddingTop: GAP.xs, gap: GAP.md };

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** The content is a list that scrolls by itself. */
  holdsList?: boolean;
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, children, holdsList }: SheetProps) {
  const { t } = useWording();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={title}
    >
      <Scrim behavior="padding">
        <Outside aria-hidden tabIndex={-1} onPress={onClose} />
        <Surface $inset={bottom} accessibilityViewIsModal>
          <Top>
            <Fill>
              <Heading>{title}</Heading>
            </Fill>
            <GlyphButton glyph="close" label={t('action.close')} onPress={onClose} />
          </Top>
          {holdsList ? (
            children
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={SHEET_CONTENT}
            >
              {children}
            </ScrollView>
          )}
        </Surface>
      </Scrim>
    </Modal>
  );
}
