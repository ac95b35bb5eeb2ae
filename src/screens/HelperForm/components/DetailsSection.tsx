import type { ReactElement } from 'react';

import { FormTextField } from '../../../components/fields/FormTextField';
import { SectionHeading } from '../../../components/SectionHeading';
import type { HelperFormControlProps } from '../useHelperForm';
import { ColorField } from './ColorField';
import { FormSection } from './FormSection';
import { LocationField } from './SuggestionField';

export function DetailsSection({ control }: HelperFormControlProps): ReactElement {
  return (
    <FormSection>
      <SectionHeading title="Details" icon="person-outline" />
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        isOptional
        keyboardType="phone-pad"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="location"
        component={LocationField}
        label="Location"
        isOptional
        placeholder="The house or site they work at"
        autoCapitalize="words"
      />
      <FormTextField control={control} name="notes" label="Notes" isOptional multiline />
      <ColorField control={control} />
    </FormSection>
  );
}
