import styled from 'styled-components/native';
import { GAP, type Tint } from '../../constants/look';
import { useWording } from '../../contexts/WordingProvider';
import { useDemoAccount } from '../../hooks/useAccount';
import { useFetchedAt } from '../../hooks/usePortfolio';
import { useOffline } from '../../hooks/useReachability';
import { Glyph } from './Glyph';
import { Row } from './layout';
import { Words } from './Words';

const Strip = styled(Row)<{ $tint: Tint }>`
  justify-content: center;
  padding: ${GAP.xs}px ${GAP.md}px;
  background-color: ${({ theme, $tint }) => theme.tint[$tint]};
`;

function OfflineStrip() {
  const { t, write } = useWording();
  const fetchedAt = useFetchedAt();
  return (
    <Strip $tint="warning">
      <Glyph name="cloud-offline" size={16} ink="warning" />
      <Words role="alert" weight="medium" ink="warning">
        {fetchedAt ? t('state.offlineSince', { time: write.moment(fetchedAt) }) : t('state.offline')}
      </Words>
    </Strip>
  );
}

/** Says on every screen when the figures are old or made up. */
export function StatusStrips() {
  const { t } = useWording();
  const offline = useOffline();
  const demo = useDemoAccount();
  return (
    <>
      {offline && <OfflineStrip />}
      {demo && (
        <Strip $tint="brand">
          <Words size="caption" weight="medium" ink="brand" maxFontSizeMultiplier={1.3}>
            {t('state.sample')}
          </Words>
        </Strip>
      )}
    </>
  );
}
