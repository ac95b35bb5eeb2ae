import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Field } from '../../../components/fields/Field';
import { HELPER_COLORS, indexColorOwners, isPaletteFull } from '../../../core/helpers/helperColors';
import { useHelpers } from '../../../hooks/useAppData';
import type { HelperFormControlProps } from '../useHelperForm';
import { ColorSwatch } from './ColorSwatch';

export function ColorField({ control }: HelperFormControlProps): ReactElement {
  const helperId = useWatch({ control, name: 'id' });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'color' });
  const ownersByColor = indexColorOwners(useHelpers(), helperId);
  const allowsDuplicates = isPaletteFull(ownersByColor);
  const hasDisabledColors = ownersByColor.size > 0 && !allowsDuplicates;

  return (
    <Field
      label="Colour"
      hint={hasDisabledColors ? 'Small dots are colours that other helpers have.' : undefined}
      errorMessage={fieldState.error?.message}
    >
      {allowsDuplicates ? (
        <Banner tone="warning" message="All 24 colours are taken, so this helper shares one." />
      ) : null}
      <View accessibilityRole="radiogroup" accessibilityLabel="Colour" style={styles.palette}>
        {HELPER_COLORS.map((color) => (
          <ColorSwatch
            key={color.hex}
            color={color}
            ownerName={allowsDuplicates ? undefined : ownersByColor.get(color.hex)?.name}
            isSelected={color.hex === value.toLowerCase()}
            onPress={() => onChange(color.hex)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap' },
});
