import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/fields/FormTextField';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import type { Helper } from '../../../core/schema';
import { useHelperForm } from '../useHelperForm';
import { useHelperSubmission } from '../useHelperSubmission';
import { ArchivedBanner } from './ArchivedBanner';
import { DetailsSection } from './DetailsSection';
import { EffectiveDateSheet } from './EffectiveDateSheet';
import { FormSection } from './FormSection';
import { HelperActions } from './HelperActions';
import { MoreOptionsSection } from './MoreOptionsSection';
import { PaySection } from './PaySection';
import { CategoryField } from './SuggestionField';

/** Edits `helper`, or adds one when it is undefined. */
export function HelperForm({ helper }: { helper: Helper | undefined }): ReactElement {
  const form = useHelperForm(helper);
  const { control } = form;
  const { submitForm, pendingInput, clearPendingInput, saveInput } = useHelperSubmission(
    form,
    helper,
  );

  return (
    <ScreenScrollView footer={<Button label="Save" onPress={submitForm} />}>
      {helper?.archived ? <ArchivedBanner helper={helper} /> : null}
      <FormSection>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('rate')}
        />
        <FormTextField
          control={control}
          name="category"
          component={CategoryField}
          label="Category"
          isOptional
          placeholder="Choose below or type your own"
        />
      </FormSection>
      <PaySection control={control} helper={helper} />
      <DetailsSection control={control} />
      <MoreOptionsSection control={control} />
      {helper ? <HelperActions helper={helper} /> : null}
      {helper && pendingInput ? (
        <EffectiveDateSheet
          helper={helper}
          input={pendingInput}
          onConfirm={saveInput}
          onClose={clearPendingInput}
        />
      ) : null}
    </ScreenScrollView>
  );
}
