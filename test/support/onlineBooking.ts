// Sets up online booking, and plays the visitor and the test payment provider over HTTP.
import axios from 'axios';

import { createApiClient, httpAgent, pollUntilFound } from './api';
import { generateEmail } from './mail';

export async function enableOnlineBooking(venue, values = {}) {
  const path = `/locations/${venue.location.id}/online-booking`;
  const { snippet: _snippet, pageUrl: _pageUrl, ...settings } = await venue.owner.get(path);
  return venue.owner.put(path, { ...settings, enabled: true, ...values });
}

export function enableTestProvider(venue) {
  const checkoutUrl = `${process.env.TEST_API_URL}/dev/provider/checkout`;
  return venue.owner.put('/payment-provider', { version: 1, enabled: true, checkoutUrl });
}

export function createOnlineBooking(venue, adultCount = 2, language = 'en') {
  return createApiClient().post(`/public/locations/${venue.location.id}/bookings`, {
    slotId: venue.slot.id,
    lines: [{ ticketTypeId: venue.adult.id, qty: adultCount }],
    buyer: { name: 'Zoé Martin', email: generateEmail(), language, acceptsTerms: true },
  });
}

const REQUEST_OPTIONS = {
  proxy: false,
  httpAgent,
  maxRedirects: 0,
  validateStatus: (status) => status === 303,
};

/** Returns a function that presses a button of the provider's page; each call is a transaction. */
export async function openProviderPage(checkoutUrl) {
  const { headers } = await axios.get(checkoutUrl, REQUEST_OPTIONS);
  return (outcome = 'approve') =>
    axios.post(headers.location, `outcome=${outcome}`, REQUEST_OPTIONS);
}

/** Books and pays what is asked online, and returns the confirmed booking with its page's address. */
export async function createPaidBooking(venue, adultCount = 2, language = 'en') {
  const { token, payment } = await createOnlineBooking(venue, adultCount, language);
  const submitPayment = await openProviderPage(payment.checkoutUrl);
  await submitPayment();
  // The provider's webhook arrives after its response.
  const booking = await pollUntilFound(`the confirmation of token=${token}`, async () => {
    const current = await createApiClient().get(`/public/bookings/${token}`);
    return current.status === 'confirmed' && current;
  });
  return { ...booking, pageUrl: `${process.env.TEST_API_URL}/booking/${token}` };
}
