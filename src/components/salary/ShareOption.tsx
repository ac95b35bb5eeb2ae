import type { ReactElement } from 'react';

import type { Result } from '../../core/result';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import type { IconName } from '../Icon';
import { LinkCard } from '../LinkCard';

interface ShareOptionProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onShare: () => Promise<Result>;
  onSuccess: () => void;
}

/** A button for one share format. A failure shows the error toast and leaves the option on screen. */
export function ShareOption({
  icon,
  title,
  subtitle,
  onShare,
  onSuccess,
}: ShareOptionProps): ReactElement {
  const { showError } = useErrorMessages();
  const { isBusy, runAction } = useBusyAction(async () => {
    const result = await onShare();
    if (result.ok) onSuccess();
    else showError(result.error);
  });
  return (
    <LinkCard
      icon={icon}
      title={title}
      subtitle={isBusy ? 'Preparing…' : subtitle}
      onPress={runAction}
    />
  );
}
