import { act, fireEvent, render, screen } from "@testing-library/react";
import { expect, it, vi } from "vitest";
// The extension picks the phone half over its web twin.
import { DayControl } from "../molecules/day-control.tsx";

const picker = vi.hoisted(() => ({ props: null }));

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
