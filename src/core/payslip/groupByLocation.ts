import { groupBy } from '../collections';
import { groupHelpersByLocation } from '../helpers/helperLists';
import { listDistinctHelpers } from './coverage';
import type { PayslipSource } from './payslip';

export interface SourceGroup<Source extends PayslipSource> {
  key: string;
  title: string;
  sources: Source[];
}

/** Sorts the groups by location, with the helpers that have none last. */
export function groupByLocation<Source extends PayslipSource>(
  sources: readonly Source[],
): SourceGroup<Source>[] {
  const sourcesByHelperId = groupBy(sources, (source) => source.helper.id);
  return groupHelpersByLocation(listDistinctHelpers(sources)).map(({ key, location, helpers }) => {
    const groupSources = helpers.flatMap((helper) => sourcesByHelperId.get(helper.id) ?? []);
    return { key, title: location ?? 'No location', sources: groupSources };
  });
}
