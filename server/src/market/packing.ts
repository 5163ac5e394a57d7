import { type DatedSeries, dayOf, lastIndexUpTo, partsOf } from '@consolidation/core';
import type { YearRow } from './tables';

// A point is stored as its day (int32) and its value (float64), both little-endian.
const VALUE_OFFSET = 4;
export const POINT_BYTES = 12;

const viewOf = (bytes: Buffer) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export function packedYears(code: string, { days, values }: DatedSeries): YearRow[] {
  const rows: YearRow[] = [];
  for (let start = 0; start < days.length;) {
    const { year } = partsOf(days[start]);
    const points = lastIndexUpTo(days, dayOf(year, 12, 31)) + 1 - start;
    const packed = Buffer.alloc(points * POINT_BYTES);
    const view = viewOf(packed);
    for (let index = 0; index < points; index++) {
      view.setInt32(index * POINT_BYTES, days[start + index], true);
      view.setFloat64(index * POINT_BYTES + VALUE_OFFSET, values[start + index], true);
    }
    rows.push({ code, year, first_day: days[start], last_day: days[start + points - 1], points, packed });
    start += points;
  }
  return rows;
}

/** The years must be in order. */
export function unpacked(years: Pick<YearRow, 'packed'>[]): DatedSeries {
  const view = viewOf(Buffer.concat(years.map(({ packed }) => packed)));
  const days = new Int32Array(view.byteLength / POINT_BYTES);
  const values = new Float64Array(days.length);
  for (let index = 0; index < days.length; index++) {
    days[index] = view.getInt32(index * POINT_BYTES, true);
    values[index] = view.getFloat64(index * POINT_BYTES + VALUE_OFFSET, true);
  }
  return { days, values };
}

/** Both rows' points, with the added row's value on a day that both have. */
export function overlaid(stored: Pick<YearRow, 'packed'>, added: YearRow): YearRow {
  const [old, fresh] = [unpacked([stored]), unpacked([added])];
  const days: number[] = [];
  const values: number[] = [];
  let next = 0;
  const keepOldBefore = (day: number) => {
    for (; next < old.days.length && old.days[next] <= day; next++) {
      if (old.days[next] === day) continue;
      days.push(old.days[next]);
      values.push(old.values[next]);
    }
  };
  for (let index = 0; index < fresh.days.length; index++) {
    keepOldBefore(fresh.days[index]);
    days.push(fresh.days[index]);
    values.push(fresh.values[index]);
  }
  keepOldBefore(Infinity);
  return packedYears(added.code, { days, values })[0];
}
