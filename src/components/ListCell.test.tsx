import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

function renderCell() {
  const onLayout = jest.fn();
  render(<ListCell testID="cell" index={5} onLayout={onLayout} />);
  return { onLayout, emitLayout: screen.getByTestId('cell').props.onLayout };
}

test('forwards a layout event for the shown index', () => {
  const { onLayout, emitLayout } = renderCell();
  emitLayout({});
  expect(onLayout).toHaveBeenCalledTimes(1);
});

test('drops a layout event that arrives after the cell is recycled', () => {
  const { onLayout, emitLayout } = renderCell();
  screen.rerender(<ListCell index={2} onLayout={onLayout} />);
  emitLayout({});
  expect(onLayout).not.toHaveBeenCalled();
});

test('drops a layout event that arrives after the cell is unmounted', () => {
  const { onLayout, emitLayout } = renderCell();
  screen.unmount();
  emitLayout({});
  expect(onLayout).not.toHaveBeenCalled();
});
