import { ASSET_CLASSES, type AssetClass, type Position } from '@consolidation/core';
import type { TFunction } from 'i18next';
import type { Choice } from '../common/ChoiceChip';

export const classChoices = (positions: Position[], t: TFunction): Choice<AssetClass>[] =>
  ASSET_CLASSES.filter((assetClass) => positions.some((each) => each.assetClass === assetClass)).map(
    (value) => ({
      value,
      label: t(`assetClass.${value}`),
    }),
  );

export const institutionChoices = (positions: Position[]): Choice<string>[] =>
  [...new Map(positions.map((each) => [each.institutionKey, each.institution]))]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([value, label]) => ({ value, label }));
