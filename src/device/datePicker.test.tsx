import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { deviceDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_VALUE = new Date('2026-01-23T12:00');
const PICKED_DAY = new Date('2026-01-20T12:00');
const PICKED_TIME = new Date('2026-01-20T02:14');

function answerDialogs(answersByMode: Record<string, Date | null>) {
  jest.mocked(DateTimePickerAndroid.open).mockImplementation(({ mode = 'date', onValueChange, onDismiss }) => {
    const answer = answersByMode[mode];
    if (answer) onValueChange?.({ nativeEvent: { timestamp: answer.getTime(), utcOffset: 60 } }, answer);
    else onDismiss?.();
  });
}

if (deviceDatePicker.presentation === 'dialog') {
  const { openDialog } = deviceDatePicker;

  it.each([
    ['date', { date: PICKED_DAY }, PICKED_DAY],
    ['datetime', { date: PICKED_DAY, time: PICKED_TIME }, PICKED_TIME],
    ['datetime', { date: PICKED_DAY, time: null }, null],
    ['datetime', { date: null, time: PICKED_TIME }, null],
  ] as const)('in mode %s resolves the answers %j to %j', async (mode, answers, expectedValue) => {
    answerDialogs(answers);

    expect(await openDialog({ mode, value: INITIAL_VALUE })).toEqual(expectedValue);
  });
} else {
  const { InlinePicker } = deviceDatePicker;

  it('reports the value of the iOS spinner', () => {
    const onChange = jest.fn();
    render(<InlinePicker mode="date" value={INITIAL_VALUE} locale="cs-CZ" onChange={onChange} />);

    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, PICKED_DAY);

    expect(onChange).toHaveBeenCalledWith(PICKED_DAY);
  });
}
