import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, type FlatListProps, KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { GAP } from '../../constants/look';
import { useWording } from '../../contexts/WordingProvider';
import { GlyphButton } from './ActionButton';
import { Column, Fill, Row, Rule } from './layout';
import { StatusStrips } from './StatusStrips';
import { Heading } from './Words';

const Ground = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${({ theme }) => theme.page};
`;

const Bar = styled.View<{ $banded?: boolean }>`
  background-color: ${({ theme, $banded }) => ($banded ? theme.band : theme.card)};
`;

const TitleRow = styled(Row)`
  min-height: 56px;
`;

function BandStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

interface PageProps {
  title: string;
  /** A tab has no way back, and the tab bar keeps it clear of the home bar. */
  isTab?: boolean;
  banded?: boolean;
  action?: ReactNode;
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. Its child is a `Scroller` or a `LongList`. */
export function Page({ title, isTab, banded, action, footer, children }: PageProps) {
  const { t } = useWording();
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { card } = useTheme();
  return (
    <Ground behavior="padding" style={{ paddingLeft: left, paddingRight: right }}>
      {banded && <BandStatusBar />}
      <Bar $banded={banded} style={{ paddingTop: top }}>
        <StatusStrips />
        <Column>
          <TitleRow $gap="xs" style={!isTab && { marginLeft: -12 }}>
            {!isTab && (
              <GlyphButton
                glyph="arrow-back"
                ink="main"
                label={t('action.back')}
                onPress={navigation.goBack}
              />
            )}
            <Fill>
              <Heading
                level={1}
                size={isTab ? 'title' : 'heading'}
                ink={banded ? 'onBand' : 'main'}
                numberOfLines={2}
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </Heading>
            </Fill>
            {action}
          </TitleRow>
        </Column>
        {!banded && <Rule />}
      </Bar>
      <Fill role="main" style={{ minHeight: 0 }}>
        {children}
      </Fill>
      {footer && (
        <Bar>
          <Rule />
          <Column $gap="sm" style={{ paddingVertical: GAP.sm }}>
            {footer}
          </Column>
        </Bar>
      )}
      {!isTab && <Bar style={{ height: bottom, backgroundColor: footer ? card : 'transparent' }} />}
    </Ground>
  );
}

const CONTENT = { paddingVertical: GAP.md };

export function Scroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={CONTENT}>
      <Column>{children}</Column>
    </ScrollView>
  );
}

const Sheeted = styled.View`
  padding: 0px 12px;
  background-color: ${({ theme }) => theme.card};
  border: 1px solid ${({ theme }) => theme.border};
`;

const EDGE = 8;
const FIRST = { borderTopLeftRadius: EDGE, borderTopRightRadius: EDGE };
const LATER = { borderTopWidth: 0 };
const LAST = { borderBottomLeftRadius: EDGE, borderBottomRightRadius: EDGE };

interface LongListProps<Item> extends Pick<FlatListProps<Item>, 'keyExtractor'> {
  items: readonly Item[];
  row(item: Item): ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A virtualised list whose rows join into one card. */
export function LongList<Item>({ items, row, header, footer, keyExtractor }: LongListProps<Item>) {
  return (
    <FlatList
      data={items}
      keyExtractor={keyExtractor}
      tabIndex={0}
      initialNumToRender={10}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT}
      ListHeaderComponent={header ? <Column style={{ marginBottom: GAP.sm }}>{header}</Column> : null}
      ListFooterComponent={footer ? <Column style={{ marginTop: GAP.md }}>{footer}</Column> : null}
      renderItem={({ item, index }) => (
        <Column>
          <Sheeted
            testID="list-row"
            style={[index === 0 ? FIRST : LATER, index === items.length - 1 && LAST]}
          >
            {row(item)}
          </Sheeted>
        </Column>
      )}
    />
  );
}
