import '../../../i18n/language';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { createPhone, FakeServer } from '../../../../../test';
import type { DateTimeDialogProps } from '../../../application/ports/PlatformViews';
import { ServicesContext } from '../../../application/servicesContext';
import { AndroidDateTimeDialog } from '../AndroidDateTimeDialog';
import { IosDateTimeDialog } from '../IosDateTimeDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const morning = new Date('2026-03-02T08:00Z');
const evening = new Date('2026-03-02T18:00Z');

function createProps(overrides?: Partial<DateTimeDialogProps>): DateTimeDialogProps {
  return {
    isVisible: true,
    title: 'Start',
    mode: 'datetime',
    initialDate: new Date('2026-03-01T08:00Z'),
    onSelect: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
}

describe('AndroidDateTimeDialog', () => {
  /** Answers each picker in turn with a date or by calling the named callback. */
  async function mockPickerResults(
    answers: (Date | 'onDismiss' | 'onError')[],
    props = createProps(),
  ) {
    for (const answer of answers) {
      (DateTimePickerAndroid.open as jest.Mock).mockImplementationOnce(options =>
        answer instanceof Date ? options.onValueChange({}, answer) : options[answer](),
      );
    }
    render(<AndroidDateTimeDialog {...props} />);
    await waitFor(() => expect(props.onClose).toHaveBeenCalledTimes(1));
    return props;
  }

  it('asks for the date and then the time', async () => {
    const { onSelect } = await mockPickerResults([morning, evening]);

    expect(DateTimePickerAndroid.open).toHaveBeenLastCalledWith(
      expect.objectContaining({ mode: 'time', value: morning }),
    );
    expect(onSelect).toHaveBeenCalledWith(evening);
  });

  it('asks only for the date in date mode', async () => {
    const { onSelect } = await mockPickerResults([morning], createProps({ mode: 'date' }));

    expect(onSelect).toHaveBeenCalledWith(morning);
  });

  it('limits the time to maximumDate', async () => {
    const { onSelect } = await mockPickerResults(
      [morning, evening],
      createProps({ maximumDate: morning }),
    );

    expect(onSelect).toHaveBeenCalledWith(morning);
  });

  it.each(['onDismiss', 'onError'] as const)('selects nothing after %s', async answer => {
    const { onSelect } = await mockPickerResults([morning, answer]);

    expect(onSelect).not.toHaveBeenCalled();
  });
});

describe('IosDateTimeDialog', () => {
  function renderAndChangeDate() {
    jest.useFakeTimers();
    const props = createProps();
    render(
      <ServicesContext value={createPhone(new FakeServer())}>
        <IosDateTimeDialog {...props} />
      </ServicesContext>,
    );
    fireEvent(screen.UNSAFE_getByProps({ display: 'spinner' }), 'valueChange', {}, evening);
    return props;
  }

  it('selects the changed date on Done', () => {
    const { onSelect } = renderAndChangeDate();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onSelect).toHaveBeenCalledWith(evening);
  });

  it('selects nothing when the sheet is dismissed', () => {
    const { onClose, onSelect } = renderAndChangeDate();

    fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

    expect(onClose).toHaveBeenCalled();
    expect(onSelect).not.toHaveBeenCalled();
  });
});
