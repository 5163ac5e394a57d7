import { isInScope, type Position, type Scope } from '@consolidation/core';
import { useMemo, useState } from 'react';
import { useWording } from '../../../contexts/WordingProvider';
import { WHOLE_PORTFOLIO } from '../../../hooks/usePortfolio';
import type { GroupedChoice } from '../../common/ChoiceSheet';
import { classChoices, institutionChoices } from '../../holdings/scopeChoices';

/** Falls back to the whole portfolio when the chosen class or institution has lost its last holding. */
export function useChartScope(positions: Position[] | undefined) {
  const { t } = useWording();
  const [chosen, choose] = useState('all');
  return useMemo(() => {
    const held = positions ?? [];
    const choices: (GroupedChoice<string> & { scope: Scope })[] = [
      { value: 'all', label: t('chart.everything'), scope: WHOLE_PORTFOLIO },
      ...classChoices(held, t).map(({ value, label }) => ({
        value: `class ${value}`,
        label,
        group: t('screen.strategies'),
        scope: { assetClass: value },
      })),
      ...institutionChoices(held).map(({ value, label }) => ({
        value: `institution ${value}`,
        label,
        group: t('screen.institutions'),
        scope: { institution: value },
      })),
    ];
    const { scope, value } = choices.find((choice) => choice.value === chosen) ?? choices[0];
    return {
      scope,
      positions: held.filter((position) => isInScope(position, scope)),
      picker: { label: t('chart.scope'), choices, value, onChange: choose },
    };
  }, [positions, chosen, t]);
}
