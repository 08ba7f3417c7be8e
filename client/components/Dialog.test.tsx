import { fireEvent, render, screen } from "@testing-library/react-native";
import { Modal } from "react-native";

import { Dialog } from "./Dialog";

jest.mock("./Button", () => {
  const { Button } = jest.requireActual("react-native");
  return { Button: ({ label, onPress }) => <Button title={label} onPress={onPress} /> };
});

test("on iOS an action runs only after the modal has been dismissed", () => {
  const onPress = jest.fn();
  render(
    <Dialog title="Send" message="" actions={[{ label: "OK", onPress }]} onCancel={jest.fn()} />,
  );

  fireEvent.press(screen.getByRole("button", { name: "OK" }));
  expect(onPress).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(Modal), "dismiss");
  expect(onPress).toHaveBeenCalledTimes(1);
});
