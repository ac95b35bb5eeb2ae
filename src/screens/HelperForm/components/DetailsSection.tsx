import type { ReactElement } from 'react';

import { SectionHeading } from '../../../components/SectionHeading';
import type { ControlProps } from '../hooks/useHelperForm';
import { ColorField } from './ColorField';
import { ControlledTextField } from './ControlledTextField';
import { FormSection } from './FormSection';
import { LocationField } from './SuggestionField';

export function DetailsSection({ control }: ControlProps): ReactElement {
  return (
    <FormSection>
      <SectionHeading title="Details" icon="person-outline" />
      <ControlledTextField
        control={control}
        name="phone"
        label="Phone"
        isOptional
        keyboardType="phone-pad"
        autoComplete="off"
      />
      <ControlledTextField
        control={control}
        name="location"
        component={LocationField}
        label="Location"
        isOptional
        placeholder="The house or site they work at"
        autoCapitalize="words"
      />
      <ControlledTextField control={control} name="notes" label="Notes" isOptional multiline />
      <ColorField control={control} />
    </FormSection>
  );
}
