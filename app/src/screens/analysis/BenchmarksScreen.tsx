import { PerformanceChart } from '../../components/charts/performance/PerformanceChart';
import { Page, Scroller } from '../../components/common/Page';
import { WhenInvested } from '../../components/holdings/WhenInvested';
import { useWording } from '../../contexts/WordingProvider';
import { useOwnRange } from '../../hooks/usePreference';

export function BenchmarksScreen() {
  const { t } = useWording();
  const [range, setRange] = useOwnRange();
  return (
    <Page title={t('screen.benchmarks')}>
      <WhenInvested>
        {() => (
          <Scroller>
            <PerformanceChart comparing range={range} onRange={setRange} />
          </Scroller>
        )}
      </WhenInvested>
    </Page>
  );
}
