import { useAuthStore } from './authStore';
import {
  addBasketItem,
  setBasketDiscount,
  setBasketLocation,
  setLineQuantity,
  updateBasketPrices,
  useBasketStore,
} from './basketStore';

const MUG = { kind: 'product', itemId: 'mug', label: 'Mug', unitCents: 1200 };
const CAP = { kind: 'product', itemId: 'cap', label: 'Cap', unitCents: 1400 };

beforeEach(() => {
  useBasketStore.setState(useBasketStore.getInitialState(), true);
  setBasketLocation('park');
  addBasketItem(MUG);
});

test('adding an item again raises its quantity', () => {
  addBasketItem(MUG);

  expect(useBasketStore.getState().lines).toMatchObject([{ label: 'Mug', qty: 2 }]);
});

test('changing one line keeps the identity of the others', () => {
  addBasketItem(CAP);
  const [mugLine] = useBasketStore.getState().lines;

  setLineQuantity('cap', 3);

  expect(useBasketStore.getState().lines[0]).toBe(mugLine);
});

test('removing the last line removes the discount', () => {
  setBasketDiscount(null, { percent: '10', reason: 'Resident' });

  setLineQuantity('mug', 0);

  expect(useBasketStore.getState()).toMatchObject({ lines: [], discount: null });
});

test('a changed catalog price reaches the line', () => {
  updateBasketPrices(() => 900);

  expect(useBasketStore.getState().lines).toMatchObject([{ unitCents: 900 }]);
});

test('another location starts with an empty basket', () => {
  setBasketLocation('castle');

  expect(useBasketStore.getState().lines).toEqual([]);
});

test('signing out empties the basket', () => {
  useAuthStore.setState({ token: null });

  expect(useBasketStore.getState().lines).toEqual([]);
});
