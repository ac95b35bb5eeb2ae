import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderComponent } from '../../../test/renderComponent';
import { pressButton, selectOption, typeInField } from '../../../test/steps';
import { AmountField } from './AmountField';
import { DateRangeField } from './DateRangeField';
import { SelectField } from './SelectField';

describe('AmountField', () => {
  function AmountForm() {
    const [text, setText] = useState('');
    return <AmountField label="Amount" value={text} onChangeText={setText} />;
  }

  beforeEach(() => renderComponent(<AmountForm />));

  test('shows the amount that it understood', async () => {
    await typeInField('Amount', '100000');

    expect(screen.getByText('₹1,00,000.00')).toBeOnTheScreen();
  });

  test('shows no error while an amount is half typed', async () => {
    await fireEvent.changeText(screen.getByLabelText('Amount'), '1,00,0');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('names the cause of a refusal after a blur', async () => {
    await typeInField('Amount', '25.000');

    expect(screen.getByRole('alert')).toHaveTextContent(/2 decimals/);
  });
});

test('SelectField finds an option of a long list without its accent', async () => {
  const labels = [...'ABCDEFGHIKLMNOPQRSTUVWXYZ', 'José'];
  const onChange = jest.fn();
  await renderComponent(
    <SelectField
      label="Helper"
      options={labels.map((label) => ({ value: label, label }))}
      value="A"
      onChange={onChange}
    />,
  );

  await pressButton('Helper: A');
  await typeInField('Search', 'jose');
  await selectOption('José');

  expect(onChange).toHaveBeenCalledWith('José');
});

test('DateRangeField moves the end when the start is moved past it', async () => {
  const onChange = jest.fn();
  await renderComponent(
    <DateRangeField
      value={{ startDate: '2026-06-01', endDate: '2026-06-05' }}
      onChange={onChange}
    />,
  );

  await pressButton('From: 1 Jun 2026');
  await pressButton('Wednesday, 10 June 2026');

  expect(onChange).toHaveBeenCalledWith({ startDate: '2026-06-10', endDate: '2026-06-10' });
});
