import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** All five presses arrive before React renders again. */
export async function pressButtonFiveTimes(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    for (let pressIndex = 0; pressIndex < 5; pressIndex += 1) fireEvent.press(button);
  });
}

type HostElement = ReturnType<typeof screen.getByRole>;

/** FlashList positions its cells absolutely and recycles them, so tree order is not screen order. */
function getCellPosition(element: HostElement | null): { top: number; left: number } {
  if (element === null) return { top: 0, left: 0 };
  const { top, left } = StyleSheet.flatten(element.props.style) ?? {};
  return top === undefined ? getCellPosition(element.parent) : { top, left };
}

/** The accessibility labels of the list's buttons that match `name`, in screen order. */
export function getButtonLabels(name: RegExp): string[] {
  return screen
    .queryAllByRole('button', { name })
    .map((button) => ({ label: button.props.accessibilityLabel, ...getCellPosition(button) }))
    .sort((first, second) => first.top - second.top || first.left - second.left)
    .map(({ label }) => label);
}
