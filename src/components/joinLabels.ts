/** Joins the non-empty `labels`. The default separator suits an accessibility label. */
export function joinLabels(
  labels: readonly (string | false | null | undefined)[],
  separator = ', ',
): string {
  return labels.filter(Boolean).join(separator);
}
