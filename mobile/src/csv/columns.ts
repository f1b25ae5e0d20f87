/** Which column holds which field. */
import { headerMeaning, type Field } from './header-names';
import { isFitNotes, isWorkoutDuration } from './layouts';

/** A column's place in the header. Null where the lifter has said that there is none. */
export type Columns = Partial<Record<Field, number | null>>;

export function matchColumns(header: readonly string[]): Columns {
  const columns: Columns = {};
  const ranks: Partial<Record<Field, number>> = {};
  header.forEach((name, at) => {
    const meaning = headerMeaning(name);
    if (!meaning || isWorkoutDuration(name, header)) return;
    if (meaning.rank >= (ranks[meaning.field] ?? Infinity)) return;
    ranks[meaning.field] = meaning.rank;
    columns[meaning.field] = at;
  });
  // Its categories are muscle groups.
  if (isFitNotes(header)) delete columns.category;
  return columns;
}

/** A column holds one field, so the field that had it lets go. */
export function withColumn(columns: Columns, field: Field, column: number | null): Columns {
  const others = Object.entries(columns).filter(([, at]) => at === null || at !== column);
  return { ...Object.fromEntries(others), [field]: column };
}

export function unusedColumns(header: readonly string[], columns: Columns): number[] {
  const used = new Set(Object.values(columns));
  return header.flatMap((name, at) => (name === '' || used.has(at) ? [] : at));
}

export function cellAt(cells: readonly string[], column: number | null | undefined): string {
  return typeof column === 'number' ? (cells[column]?.trim() ?? '') : '';
}
