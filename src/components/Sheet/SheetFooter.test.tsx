import { render, screen, userEvent, within } from '@testing-library/react-native';
import { Formik, useFormikContext } from 'formik';
import { ScrollView } from 'react-native';

import { applyLanguage } from '@/locales';

import { Sheet, SheetFooter } from '.';
import { Button } from '../Button';

function IncrementButton() {
  const { values, setValues } = useFormikContext<{ count: number }>();
  return (
    <Button
      label={`Count ${values.count}`}
      onPress={() => setValues({ count: values.count + 1 })}
    />
  );
}

function createSheet({ hasFooter = true } = {}) {
  return (
    <Sheet title="Quantity" onClose={jest.fn()}>
      <Formik initialValues={{ count: 0 }} onSubmit={jest.fn()}>
        <>
          {hasFooter && (
            <SheetFooter>
              <IncrementButton />
            </SheetFooter>
          )}
        </>
      </Formik>
    </Sheet>
  );
}

beforeAll(() => applyLanguage('en'));

test('the footer renders outside the scrolling content', () => {
  render(createSheet());

  expect(screen.getByText('Count 0')).toBeOnTheScreen();
  expect(within(screen.UNSAFE_getByType(ScrollView)).queryByText('Count 0')).toBeNull();
});

test('the footer follows the enclosing form', async () => {
  render(createSheet());

  await userEvent.press(screen.getByText('Count 0'));

  expect(await screen.findByText('Count 1')).toBeOnTheScreen();
});

test('an unmounted footer leaves the sheet', () => {
  render(createSheet());

  screen.rerender(createSheet({ hasFooter: false }));

  expect(screen.queryByText('Count 0')).toBeNull();
});
