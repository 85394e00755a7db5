import { act, fireEvent, render, screen } from "@testing-library/react";
import { Platform } from "react-native";
import { expect, it, onTestFinished, vi } from "vitest";
// The extension picks the phone half over its web twin.
import { DayControl } from "../molecules/day-control.tsx";

const picker = vi.hoisted(() => ({ props: null, native: null }));

vi.mock("@react-native-community/datetimepicker", () => {
  function note(native) {
    picker.native = native;
    return null;
  }
  return { default: note, DateTimePickerAndroid: { open: note } };
});

vi.mock("react-native-modal-datetime-picker", () => ({
  default(props) {
    picker.props = props;
    return null;
  },
}));

const DAY = new Date(2027, 0, 11);

function openPicker(props = {}) {
  const onChange = vi.fn();
  render(<DayControl label="From" value={DAY.getTime()} onChange={onChange} {...props} />);
  expect(picker.props.isVisible).toBe(false);
  fireEvent.click(screen.getByLabelText("From"));
  return onChange;
}

it("opens the system picker on the chosen day, within the limits", () => {
  const max = new Date(2027, 0, 20);
  openPicker({ max: max.getTime() });
  expect(picker.props).toMatchObject({
    isVisible: true,
    mode: "date",
    date: DAY,
    minimumDate: undefined,
    maximumDate: max,
  });
});

it("closes and gives the start of the local day, though the picker adds a time", () => {
  const onChange = openPicker();
  act(() => picker.props.onConfirm(new Date(2027, 0, 5, 23, 41)));
  expect(onChange.mock.calls).toEqual([[new Date(2027, 0, 5).getTime()]]);
  expect(picker.props.isVisible).toBe(false);
});

it("changes nothing when cancelled", () => {
  const onChange = openPicker({ value: null });
  act(() => picker.props.onCancel());
  expect(onChange).not.toHaveBeenCalled();
  expect(picker.props.isVisible).toBe(false);
});

it("passes a turn of the iOS wheel on without the deprecated onChange", () => {
  openPicker();
  const [Wheel, turned] = [picker.props.customPickerIOS, vi.fn()];
  render(<Wheel value={DAY} onChange={turned} />);
  picker.native.onValueChange({ nativeEvent: {} }, DAY);
  expect([picker.native.onChange, turned.mock.calls[0][1]]).toEqual([undefined, DAY]);
});

it("opens Android's own dialog, also without it", () => {
  const { OS } = Platform;
  onTestFinished(() => void Object.assign(Platform, { OS }));
  Platform.OS = "android";
  const onChange = openPicker();
  act(() => picker.native.onValueChange({}, new Date(2027, 0, 5, 23, 41)));
  expect(onChange.mock.calls).toEqual([[new Date(2027, 0, 5).getTime()]]);
  expect([picker.native.onChange, picker.props.isVisible]).toEqual([undefined, false]);
});
