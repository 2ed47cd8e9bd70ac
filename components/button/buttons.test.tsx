import { render, screen } from "@testing-library/react-native";
import { Button } from "./Button";
import { HeaderButton } from "./HeaderButton";
import { IconButton } from "./IconButton";

it.each(Object.entries({ Button, HeaderButton, IconButton }))(
    "%s sets `disabled` to false, without which Android does not enable it again",
    async (_name, Component) => {
        render(<Component label="Save" icon="add" onPress={jest.fn()} />);
        expect((await screen.findByRole("button")).props.accessibilityState.disabled).toBe(false);
    },
);
