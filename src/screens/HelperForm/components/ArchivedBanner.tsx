import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { TextButton } from '../../../components/TextButton';
import type { Helper } from '../../../core/schema';
import { useRuntime } from '../../../hooks/useRuntime';
import { showToast } from '../../../state/toast';
import { RestoreSheet } from './RestoreSheet';

export function ArchivedBanner({ helper }: { helper: Helper }): ReactElement {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleRestored(): void {
    showToast(runtime, { message: `${helper.name} was restored.`, tone: 'info' });
    navigation.goBack();
  }

  return (
    <>
      <Banner
        icon="archive-outline"
        title="Archived"
        message="Restore this helper when they come back to work."
      >
        <TextButton
          label="Restore"
          icon="arrow-undo-outline"
          onPress={() => setIsSheetOpen(true)}
        />
      </Banner>
      {isSheetOpen ? (
        <RestoreSheet
          helper={helper}
          onRestored={handleRestored}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
