import { fireEventAsync, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { z } from 'zod';

import {
  createPhone,
  createProjectFixture,
  pressButton,
  renderWithWorkspace,
  typeInto,
} from '../../../../test';
import type { Measurement } from '../../../shared/domain/models';
import { Button, useSchemaForm } from '../../../shared/ui';
import { getMeasurementValues, measurementListSchema, MeasurementsField } from '..';
import { ToleranceBand } from '../components/ToleranceBand';
import { createMeasurement } from './createMeasurement';

const LEVEL = createMeasurement({ name: 'Level', designValue: 0, lowerLimit: -15, upperLimit: 10 });

async function renderForm(measurements: Measurement[]) {
  const onSubmit = jest.fn();
  function Form() {
    const form = useSchemaForm({
      initialValues: { measurements: measurements.map(getMeasurementValues) },
      schema: z.object({ measurements: measurementListSchema }),
      onSubmit: output => onSubmit(output.measurements),
    });
    return (
      <>
        <MeasurementsField
          path="measurements"
          measurements={form.values.measurements}
          errors={form.errors.measurements}
          setFieldValue={form.setFieldValue}
        />
        <Button label="Submit" onPress={form.handleSubmit} />
      </>
    );
  }
  const { server, contractor } = createProjectFixture();
  await renderWithWorkspace(createPhone(server, contractor), <Form />);

  /** Returns the form's output, or undefined when it was refused. */
  async function submitForm(): Promise<Measurement[] | undefined> {
    await pressButton('Submit');
    return onSubmit.mock.lastCall?.[0];
  }
  return { submitForm };
}

async function typeReading(label: string, text: string) {
  await fireEventAsync(screen.getByLabelText(label), 'focus');
  await typeInto(label, text);
}

describe('typing readings', () => {
  it('shows the result before anything is submitted', async () => {
    await renderForm([LEVEL]);

    await typeReading('Level, reading 1', '1,5');
    await typeReading('Level, reading 2', '12');

    expect(screen.getByLabelText('Fail, 1 of 2 within limits')).toBeOnTheScreen();
    expect(screen.getByText('Mean 6.75')).toBeOnTheScreen();
  });

  it('makes a reading negative with the sign key', async () => {
    const { submitForm } = await renderForm([LEVEL]);
    await typeReading('Level, reading 1', '0,3');

    await pressButton('Switch between plus and minus');

    expect(await submitForm()).toMatchObject([{ readings: [-0.3] }]);
  });

  it.each([
    ['a reading', '4', 'Level, reading 2'],
    ['an empty last cell', '', 'Thickness, reading 2'],
  ])('continues from %s in the next empty cell', async (_title, text, expectedLabel) => {
    await renderForm([LEVEL, createMeasurement({ readings: [200] })]);
    await typeReading('Level, reading 1', text);

    await pressButton('Next');
    await pressButton('Switch between plus and minus');

    expect(screen.getByLabelText(expectedLabel)).toHaveDisplayValue('-');
  });

  it('refuses text that is not a number', async () => {
    const { submitForm } = await renderForm([LEVEL]);
    await typeReading('Level, reading 1', '1..5');

    expect(await submitForm()).toBeUndefined();
    expect(screen.getByText('Reading 1 isn’t a number. Write it like 12.5.')).toBeOnTheScreen();
  });

  it('keeps refused text in its cell', async () => {
    const { submitForm } = await renderForm([LEVEL]);
    await typeReading('Level, reading 1', '1..5');

    await submitForm();

    expect(screen.getByLabelText('Level, reading 1')).toHaveDisplayValue('1..5');
  });

  it('judges the readings once a missing design value is typed in place', async () => {
    await renderForm([createMeasurement({ designValue: null, lowerLimit: -10, readings: [185] })]);

    await typeInto('Thickness, design value', '2');
    await typeInto('Thickness, design value', '200');

    expect(screen.getByLabelText('Fail, 0 of 1 within limits')).toBeOnTheScreen();
  });

  it('hides the reading keys when the design value takes the focus', async () => {
    await renderForm([createMeasurement({ designValue: null, lowerLimit: -10 })]);
    await typeReading('Thickness, reading 1', '185');

    await fireEventAsync(screen.getByLabelText('Thickness, design value'), 'focus');

    expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
  });

  it('re-renders one card and one cell for a keystroke in 20 × 20 readings', async () => {
    const readings = Array<number>(20).fill(5);
    await renderForm(readings.map((_, index) => ({ ...LEVEL, name: `Level ${index}`, readings })));
    // A component that renders again gives its children new props objects.
    const listProps = () =>
      [...screen.UNSAFE_getAllByType(ToleranceBand), ...screen.UNSAFE_getAllByType(TextInput)].map(
        element => element.props,
      );
    const previousProps = new Set(listProps());

    await typeInto('Level 7, reading 3', '56');

    expect(listProps().filter(props => !previousProps.has(props))).toMatchObject([
      { measurement: { name: 'Level 7' } },
      { value: '56' },
    ]);
  });
});

describe('editing items', () => {
  it('adds an item with its limits', async () => {
    const { submitForm } = await renderForm([]);

    await pressButton('Add item');
    await typeInto('What is measured', 'Width');
    await typeInto('Lower limit', '-30');
    await pressButton('More limits');
    await typeInto('Extreme limit', '-50');
    await pressButton('Done');

    expect(await submitForm()).toMatchObject([
      { name: 'Width', lowerLimit: -30, extremeLowerLimit: -50 },
    ]);
  });

  it('leaves no blank item behind when its sheet is dismissed', async () => {
    const { submitForm } = await renderForm([]);

    await pressButton('Add item');
    await pressButton('Dismiss');

    expect(await submitForm()).toEqual([]);
  });

  it('shows on its card that a dismissed item has no name', async () => {
    await renderForm([]);
    await pressButton('Add item');
    await typeInto('Lower limit', '-30');
    await pressButton('Dismiss');

    await pressButton('Submit');

    expect(screen.getByText('Say what is measured.')).toBeOnTheScreen();
  });

  it('removes an item that has readings only after a confirmation', async () => {
    const { submitForm } = await renderForm([{ ...LEVEL, readings: [1, 2] }]);
    await pressButton(/^Level/);

    await pressButton('Remove item');
    expect(screen.getByText('Its 2 readings are removed with it.')).toBeOnTheScreen();
    await pressButton('Remove');

    expect(await submitForm()).toEqual([]);
  });
});
