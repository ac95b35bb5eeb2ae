import { type ReactElement, useState } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormTextField } from '../../../components/fields/FormTextField';
import { SelectField } from '../../../components/fields/SelectField';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { Icon } from '../../../components/Icon';
import { Pressable } from '../../../components/Pressable';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/tokens';
import { getPayslipLanguageName } from '../../../core/payslip/languages';
import { PAYSLIP_LANGUAGES } from '../../../core/schema';
import type { HelperFormControlProps } from '../useHelperForm';
import { FormSection } from './FormSection';

const LANGUAGE_OPTIONS = PAYSLIP_LANGUAGES.map((value) => ({
  value,
  label: getPayslipLanguageName(value),
}));
const SECTION_CAPTION = 'Payslip language, advance recovery limit, widget';

export function MoreOptionsSection({ control }: HelperFormControlProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { errors } = useFormState({ control, name: 'recoveryLimitPercent' });
  // A collapsed error would block saving for no visible reason.
  if (errors.recoveryLimitPercent && !isExpanded) setIsExpanded(true);

  return (
    <FormSection>
      <Pressable
        accessibilityLabel="More options"
        accessibilityHint={SECTION_CAPTION}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <SectionHeading
          title="More options"
          icon="options-outline"
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />}
        />
        <Text variant="caption" color="muted" style={styles.caption}>
          {SECTION_CAPTION}
        </Text>
      </Pressable>
      {isExpanded ? <OptionFields control={control} /> : null}
    </FormSection>
  );
}

function OptionFields({ control }: HelperFormControlProps): ReactElement {
  return (
    <>
      <Controller
        control={control}
        name="payslipLanguage"
        render={({ field }) => (
          <SelectField
            label="Payslip language"
            options={LANGUAGE_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="recoveryLimitPercent"
        label="Advance recovery limit (%)"
        hint="The largest share of one payday's earnings that goes to repay advances."
        placeholder="No limit"
        keyboardType="number-pad"
      />
      <Controller
        control={control}
        name="pinnedToWidget"
        render={({ field }) => (
          <SwitchRow
            label="Pin to widget"
            caption="The home-screen widget shows four helpers, pinned ones first."
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xs },
});
