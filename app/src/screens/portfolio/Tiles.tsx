import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTheme } from 'styled-components/native';
import { GlyphCircle } from '../../components/common/Glyph';
import { Cell, Cells, Panel, Stack } from '../../components/common/layout';
import { Tappable } from '../../components/common/Tappable';
import { Caption, Heading, Words } from '../../components/common/Words';
import { useWording } from '../../contexts/WordingProvider';

const TILES = [
  { route: 'Strategies', name: 'strategies', glyph: 'pie-chart' },
  { route: 'Institutions', name: 'institutions', glyph: 'business' },
  { route: 'Periods', name: 'periods', glyph: 'calendar' },
  { route: 'Positions', name: 'positions', glyph: 'list' },
  { route: 'Benchmarks', name: 'benchmarks', glyph: 'git-compare' },
  { route: 'Statement', name: 'statement', glyph: 'receipt' },
] as const;

export const Tiles = memo(function Tiles({ empty }: { empty: boolean }) {
  const { t } = useWording();
  const { series, textScale } = useTheme();
  const navigation = useNavigation();
  return (
    <Stack>
      <Heading>{t('home.explore')}</Heading>
      <Cells>
        {TILES.map(({ route, name, glyph }, index) => (
          <Cell key={route} style={{ flexBasis: '30%', minWidth: 136 * textScale }}>
            <Tappable
              label={null}
              style={{ flexGrow: 1 }}
              onPress={() =>
                route === 'Positions'
                  ? navigation.navigate('Tabs', { screen: route })
                  : navigation.navigate(route)
              }
            >
              <Panel $gap="xs" style={{ flexGrow: 1, padding: 12 }}>
                <GlyphCircle name={glyph} color={series[index]} />
                <Words weight="bold">{t(`screen.${name}`)}</Words>
                <Caption>{empty ? t('state.empty') : t(`home.tiles.${name}`)}</Caption>
              </Panel>
            </Tappable>
          </Cell>
        ))}
      </Cells>
    </Stack>
  );
});
