/** A spreadsheet runs a cell that starts with = + - or @. An apostrophe in front keeps it text. */

/** Text that already has apostrophes there gets one more, so that taking one off is always right. */
export const needsEscape = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && needsEscape.test(cell) ? cell.slice(1) : cell;
}
