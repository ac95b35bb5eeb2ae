import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { groupBy } from '../../../core/collections';
import { indexHelpers } from '../../../core/helpers/helperLists';
import { formatCount } from '../../../core/text';
import { useAppData } from '../../../hooks/useAppData';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import type { CloseOutcome } from '../../../state/commands/closing';

/** Names the helpers who were not closed, in one banner per cause. */
export function FailureBanners({ failures }: Pick<CloseOutcome, 'failures'>): ReactElement[] {
  const { getErrorMessage } = useErrorMessages();
  const helpersById = useAppData((data) => indexHelpers(data.helpers));
  const failuresByMessage = groupBy(failures, (failure) => getErrorMessage(failure.error));
  return Array.from(failuresByMessage, ([message, groupedFailures]) => {
    const names = groupedFailures.flatMap(({ helperId }) => helpersById.get(helperId)?.name ?? []);
    return (
      <Banner
        key={message}
        tone="danger"
        title={`${formatCount(groupedFailures.length, 'helper')} not closed`}
        message={`${message}\n\n${names.join(', ')}`}
      />
    );
  });
}
