import { useWording } from '../../../contexts/WordingProvider';
import type { SlottedBenchmark } from '../../../hooks/useOverlays';
import { Callout } from '../../common/Callout';
import { ChipStrip, ChoiceChip } from '../../common/ChoiceChip';
import { Row } from '../../common/layout';
import { LineSample } from '../plot/markers';

interface OverlayChipsProps {
  benchmarks: SlottedBenchmark[] | undefined;
  chosen: string[];
  several: boolean;
  onChange(codes: string[]): void;
}

export function OverlayChips({ benchmarks, chosen, several, onChange }: OverlayChipsProps) {
  const { t } = useWording();
  if (benchmarks?.length === 0) return <Callout text={t('chart.noBenchmark')} />;
  const chips = benchmarks?.map(({ code, slot }) => {
    const isOn = chosen.includes(code);
    const others = several ? chosen.filter((each) => each !== code) : [];
    return (
      <ChoiceChip
        key={code}
        role="checkbox"
        label={code}
        chosen={isOn}
        lead={<LineSample slot={slot} />}
        onPress={() => onChange(isOn ? others : [...others, code])}
      />
    );
  });
  const group = { role: 'group', 'aria-label': t('chart.compareWith'), style: { minHeight: 44 } } as const;
  return several ? (
    <Row $wrap {...group}>
      {chips}
    </Row>
  ) : (
    <ChipStrip {...group}>{chips}</ChipStrip>
  );
}
